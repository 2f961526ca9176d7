/** All that a station may send of itself. */
export interface Profile {
  call: string;
  name: string;
  /** A member's number, or what a guest sends in its place. */
  member: string;
  /** A US state, a Canadian province or DX. */
  state: string;
  zone: string;
  /** Its country's usual prefix, such as `K` or `DL`. */
  country: string;
  /** Field Day's class and section, such as `3A` and `NTX`. */
  class: string;
  section: string;
}

/** What a call history or the country table says of a call. */
export interface Facts extends Partial<Omit<Profile, 'call'>> {
  /** Only calls in the US and Canada have one, such as `W1` or `VE3`. */
  district?: string;
}

export type FactSource = (call: string) => Facts;

/** A run looks its calls up here. Facts that are `given` come before all others. */
export type Directory = (call: string, given?: Facts) => Profile;

/** A run with no exchange needs no facts, and so loads no tables. */
export const EMPTY_DIRECTORY: Directory = (call) => ({
  call,
  name: 'OP',
  member: 'DX',
  state: 'DX',
  zone: '1',
  country: 'DX',
  class: '1D',
  section: 'DX',
});
