import type { ReactElement } from 'react';

import type { Run } from '@/core/run';

// SLOT: its owner replaces this.
export function OthersCopied(_: {
  run: Run;
  call: string;
}): ReactElement | null {
  return null;
}
