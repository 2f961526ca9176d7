// The web app does not vibrate.

export function vibrateRight(): void {}

export function vibrateWrong(): void {}
