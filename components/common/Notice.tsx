import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { layout, space, tint } from '@/theme/look';

import { Card } from './Card';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Words } from './Words';

interface Props {
  title?: string;
  text: string;
  /** Shown as Retry unless it has a label of its own. */
  onAction?: () => void;
  actionLabel?: string;
  testID?: string;
}

/** Something is wrong, with what can be done about it. */
export function Notice({
  title,
  text,
  onAction,
  actionLabel = t('common.retry'),
  testID,
}: Props): ReactElement {
  // A browser announces an alert by itself.
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Card style={styles.notice} testID={testID}>
      <View style={layout.row} role="alert">
        <Icon name="warning-outline" tone="warning" />
        <View style={layout.fill}>
          {title && (
            <Words as="strong" tone="warning">
              {title}
            </Words>
          )}
          <Words as="small">{text}</Words>
        </View>
      </View>
      {onAction && (
        <Pill label={actionLabel} onPress={onAction} tone="warning" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderColor: tint.warning, padding: space(3) },
});
