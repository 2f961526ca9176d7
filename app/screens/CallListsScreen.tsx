import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function CallListsScreen(): ReactElement | null {
  return null;
}
