import type { ReactElement } from 'react';

// SLOT: its owner replaces this.
export function TapeBoard(_: {
  code: string;
  above: ReactElement;
}): ReactElement | null {
  return null;
}
