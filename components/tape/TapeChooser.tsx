import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function TapeChooser(): ReactElement | null {
  return null;
}
