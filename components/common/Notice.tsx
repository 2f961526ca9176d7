import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { layout, space, tint } from '@/theme/look';

import { Card } from './Card';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { problemText } from './problemText';
import { Words } from './Words';

interface Props {
  title?: string;
  text: string;
  /**
   * Shown as Retry unless it has a label of its own. If it returns a promise,
   * the button is busy until that settles, and a rejection is explained.
   */
  onAction?: () => unknown;
  actionLabel?: string;
  /** The action is under way, though it was not begun here. */
  busy?: boolean;
  testID?: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** Something is wrong, with what can be done about it. */
export function Notice({
  title,
  text,
  onAction,
  actionLabel = t('common.retry'),
  busy,
  testID,
  children,
}: Props): ReactElement {
  const [working, setWorking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function act(): void {
    setFailure(null);
    const work = onAction?.();
    if (!(work instanceof Promise)) return;
    setWorking(true);
    void work
      .catch((error: Error) => setFailure(problemText(error)))
      .then(() => setWorking(false));
  }

  // A browser announces an alert by itself.
  const news = failure ?? text;
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(news);
  }, [news]);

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
          {failure && (
            <Words as="small" tone="wrong">
              {t('common.failedAgain', { why: failure })}
            </Words>
          )}
        </View>
      </View>
      {onAction && (
        <Pill
          label={actionLabel}
          onPress={act}
          busy={busy || working}
          tone="warning"
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderColor: tint.warning, padding: space(3) },
});
