import type { ReactElement } from 'react';

import { space } from '@/theme/look';

import { Words } from './Words';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Words
      as="label"
      tone="secondary"
      role="heading"
      aria-level={2}
      style={{ marginTop: space(1) }}
    >
      {children}
    </Words>
  );
}
