const DAY_MS = 24 * 3600_000;
export const WEEK_MS = 7 * DAY_MS;

/** The date of the Monday of that moment's week, in the device's time zone. */
export function mondayOf(moment: string | number): string {
  const local = new Date(moment);
  const day = Date.UTC(local.getFullYear(), local.getMonth(), local.getDate());
  const sinceMonday = (local.getDay() + 6) % 7;
  return new Date(day - sinceMonday * DAY_MS).toISOString().slice(0, 10);
}
