import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { Verdict } from '@/core/pileup/pileup';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';
import { layout } from '@/theme/look';

const SHOWN_MS = 1800;

/** Brief, because speech covers the callers. */
const spoken = (verdict: Verdict): string =>
  verdict.kind === 'copied'
    ? t('run.copiedSpoken', { points: verdict.points })
    : t(`run.${verdict.kind}`);

/** What the last entry came to, in words as well as by colour. */
export function VerdictLine(): ReactElement {
  const verdict = useRun((state) => state.verdict);
  const [expired, setExpired] = useState<Verdict | null>(null);

  useEffect(() => {
    if (!verdict) return;
    // A browser reads the live region instead.
    if (Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibility(spoken(verdict));
    }
    const timer = setTimeout(() => setExpired(verdict), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [verdict]);

  const copied = verdict?.kind === 'copied';
  return (
    <View style={[layout.centre, styles.line]}>
      {!verdict && (
        <Words as="small" tone="muted" centred>
          {t('run.hint')}
        </Words>
      )}
      <View role="status" testID="verdict">
        {verdict && verdict !== expired && (
          <Words
            key={verdict.serial}
            as={copied ? 'title' : 'heading'}
            tone={copied ? 'right' : 'wrong'}
            centred
          >
            {copied
              ? t('run.copied', { points: verdict.points })
              : spoken(verdict)}
          </Words>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 32, flexShrink: 1 } });
