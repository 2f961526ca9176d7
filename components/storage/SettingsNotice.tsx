import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function SettingsNotice(): ReactElement | null {
  return null;
}
