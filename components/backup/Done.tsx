import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import { layout } from '@/theme/look';

/** Says that a task has succeeded. */
export function Done({ text }: { text: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="status" style={layout.row} testID="backup-done">
      <Icon name="checkmark-circle" tone="right" />
      <Words as="small" style={layout.fill}>
        {text}
      </Words>
    </View>
  );
}
