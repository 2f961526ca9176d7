// The web app does not vibrate.

export function buzzRight(): void {}

export function buzzWrong(): void {}
