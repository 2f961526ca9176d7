import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import { layout } from '@/theme/look';

/** The words and arrow that say where a tap leads. */
export function LinkText({ children }: { children: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Words as="strong" tone="action">
        {children}
      </Words>
      <Icon name="chevron-forward" size={16} />
    </View>
  );
}
