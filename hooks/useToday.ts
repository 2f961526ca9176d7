import { useEffect, useState } from 'react';

import { dayOf } from '@/core/tape/tape';

/** A phone's timers sleep with it, so the date is read again and not counted. */
const LOOK_EVERY_MS = 5000;

/** The UTC date, which moves on while a screen stays open over midnight. */
export function useToday(): string {
  const [day, setDay] = useState(() => dayOf(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setDay(dayOf(new Date())), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return day;
}
