/** Not every browser has a share sheet, but each has a clipboard. */
export async function shareText(
  message: string,
): Promise<'sheet' | 'clipboard'> {
  await navigator.clipboard.writeText(message);
  return 'clipboard';
}
