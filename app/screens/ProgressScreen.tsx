import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function ProgressScreen(): ReactElement | null {
  return null;
}
