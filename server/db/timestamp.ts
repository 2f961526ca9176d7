/** ISO 8601 in UTC. Both databases keep it as text, which sorts by time. */
export type Timestamp = string;

export const fromNow = (ms: number): Timestamp =>
  new Date(Date.now() + ms).toISOString();

export const now = (): Timestamp => fromNow(0);
