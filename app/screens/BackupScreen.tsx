import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function BackupScreen(): ReactElement | null {
  return null;
}
