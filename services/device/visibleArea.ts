/** On a phone each screen's Column makes room for the keyboard. */
export const fitAboveKeyboard = (): (() => void) => () => {};
