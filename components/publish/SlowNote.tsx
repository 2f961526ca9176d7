import { useEffect, useState, type ReactElement } from 'react';

import { Words } from '@/components/common/Words';

/** Explains a wait for the server, once the wait has lasted a while. */
export function SlowNote({
  afterMs,
  text,
}: {
  afterMs: number;
  text: string;
}): ReactElement | null {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);
  return slow ? (
    <Words as="small" tone="secondary" role="status">
      {text}
    </Words>
  ) : null;
}
