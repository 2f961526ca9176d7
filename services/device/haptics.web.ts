/** The web app does not vibrate. */
export function vibrate(_forCopy: boolean): void {}
