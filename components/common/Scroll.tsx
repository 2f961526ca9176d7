import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCROLLS_THE_PAGE } from '@/hooks/useScrollKeys';
import { layout } from '@/theme/look';

/** A page's cards, one under another. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      {...SCROLLS_THE_PAGE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.content, layout.stack]}
    >
      {children}
    </ScrollView>
  );
}
