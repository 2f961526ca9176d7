import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function HomeProgress(): ReactElement | null {
  return null;
}
