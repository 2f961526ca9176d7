import type { ReactElement } from 'react';

import type { Run } from '@/core/run';

// SLOT: its owner replaces this.
export function LadderCard(_: { run: Run }): ReactElement | null {
  return null;
}
