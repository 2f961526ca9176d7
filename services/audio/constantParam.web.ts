/** Browsers need nothing, and Firefox would lose the value with its event. */
export function keepConstant(): void {}
