import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function QueueNotice(): ReactElement | null {
  return null;
}
