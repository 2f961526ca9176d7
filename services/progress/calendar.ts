import type { WeekStart } from '@/core/progress/week';

const DAY_MS = 24 * 3600_000;

/** The date of the Monday of a moment's week, in the device's time zone. */
export function mondayOf(moment: string | number, weeksBefore = 0): string {
  const local = new Date(moment);
  const day = Date.UTC(local.getFullYear(), local.getMonth(), local.getDate());
  const daysBack = ((local.getDay() + 6) % 7) + 7 * weeksBefore;
  return new Date(day - daysBack * DAY_MS).toISOString().slice(0, 10);
}

export const weekStart: WeekStart = (moment) => {
  const monday = mondayOf(moment);
  return { monday, from: new Date(`${monday}T00:00:00`).toISOString() };
};
