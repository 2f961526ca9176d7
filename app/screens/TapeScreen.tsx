import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function TapeScreen(): ReactElement | null {
  return null;
}
