import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function StorageNotices(): ReactElement | null {
  return null;
}
