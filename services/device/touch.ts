/** Whether the operator is likely to be typing on a soft keyboard. */
export const isTouchDevice = (): boolean => true;
