import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import type { Feedback } from '@/hooks/useEntry';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

const SHOWN_MS = 1800;

/** Brief, because speech covers the callers. */
const spoken = (feedback: Feedback): string =>
  feedback.kind === 'copied'
    ? t('run.copiedSpoken', { points: feedback.points })
    : t(`run.${feedback.kind}`);

/** What the last entry came to, in words and by sign as well as by colour. */
export function VerdictLine({
  feedback,
}: {
  feedback: Feedback | null;
}): ReactElement {
  const [expired, setExpired] = useState<Feedback | null>(null);

  useEffect(() => {
    if (!feedback) return;
    // A browser reads the live region instead.
    if (Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibility(spoken(feedback));
    }
    const timer = setTimeout(() => setExpired(feedback), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  const copied = feedback?.kind === 'copied';
  const tone = copied ? 'right' : 'wrong';
  return (
    <View style={[layout.centre, styles.line]}>
      {!feedback && (
        <Words as="small" tone="muted" centred>
          {t('run.hint')}
        </Words>
      )}
      <View role="status" testID="verdict">
        {feedback && feedback !== expired && (
          <View key={feedback.serial} style={layout.row}>
            <Icon
              name={copied ? 'checkmark-circle' : 'close-circle'}
              tone={tone}
            />
            <Words as={copied ? 'title' : 'heading'} tone={tone}>
              {feedback.kind === 'copied'
                ? t('run.copied', { points: feedback.points })
                : spoken(feedback)}
            </Words>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 32, flexShrink: 1 } });
