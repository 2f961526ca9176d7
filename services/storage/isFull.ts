/** The words of browsers, of Android's SQLite and of iOS. */
const NO_ROOM =
  /QuotaExceededError|database or disk is full|NSCocoaErrorDomain Code=640|No space left on device/;

/** Whether storage failed for lack of room. AsyncStorage may give a list of errors. */
export const isFull = (error: unknown): boolean => NO_ROOM.test(String(error));
