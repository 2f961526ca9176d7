import type { ReactElement } from 'react';

import { Words } from '@/components/common/Words';
import { useHasLasted } from '@/hooks/useHasLasted';

/** Explains a wait for the server, once the wait has lasted a while. */
export function WhyWaiting({
  afterMs,
  text,
}: {
  afterMs: number;
  text: string;
}): ReactElement | null {
  return useHasLasted(afterMs) ? (
    <Words as="small" tone="secondary" role="status">
      {text}
    </Words>
  ) : null;
}
