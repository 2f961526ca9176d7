/** Takes away the app's name, which public/index.html shows during the load. */
export const hideSplash = (): void =>
  document.getElementById('splash')?.remove();
