import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function UnsavedNotice(): ReactElement | null {
  return null;
}
