import type { Steps } from '../steps';

/** Hands over each entry of a text that stands where a call should. */
export type Reader = (
  text: string,
  offer: (entry: string) => void,
) => Steps<void>;

/** Gives a reader if the start of a text shows that it is in this format. */
export type Format = (start: string) => Reader | null;
