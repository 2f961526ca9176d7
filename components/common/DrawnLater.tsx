import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { afterPaint } from '@/services/device/afterPaint';

/**
 * Leaves its children out of a screen's first frame, so that the screen opens
 * sooner. They must come last on the page, or what follows them would jump.
 */
export function DrawnLater({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    void afterPaint().then(() => startTransition(() => setDue(true)));
  }, []);
  return due && children;
}
