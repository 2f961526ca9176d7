/** Gives the Call lists screen a file with this content. */
export async function chooseFile(app, name, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Choose a file').click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, buffer, mimeType: 'text/plain' });
}
