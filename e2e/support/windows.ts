/** Give these to `test.use`. */
export const LAPTOP = { viewport: { width: 1440, height: 900 } };
export const ZOOMED_PHONE = { viewport: { width: 195, height: 422 } };
