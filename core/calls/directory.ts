/** What a call history or the country table says of a call. */
export interface Facts {
  name?: string;
  /** A member's number, or what a guest sends in its place. */
  member?: string;
  /** A US state or a Canadian province. */
  state?: string;
  zone?: string;
  /** Only calls in the US and Canada have one, such as `W1` or `VE3`. */
  district?: string;
}

/** A run looks its calls up here. What is not known is made up. */
export type Directory = (call: string) => Facts;

export const EMPTY_DIRECTORY: Directory = () => ({});
