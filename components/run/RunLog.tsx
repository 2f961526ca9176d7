import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { RunSettings } from '@/core/settings';
import { t } from '@/i18n';
import { clockText, kindText } from '@/i18n/format';
import type { NumberedVerdict } from '@/store/useRun';
import { layout, space, tint } from '@/theme/look';

import { useRunLater } from './useRunLater';

interface LineProps {
  verdict: NumberedVerdict;
  setup: RunSettings;
}

const Line = memo(function Line({ verdict, setup }: LineProps): ReactElement {
  return (
    <View accessible style={[layout.row, styles.line]} testID="log-line">
      <Words as="small" tone="muted" style={styles.time}>
        {clockText(verdict.atSec)}
      </Words>
      <Words as="call" style={layout.fill}>
        {verdict.text}
      </Words>
      <Words as="strong" tone={verdict.kind === 'copied' ? 'right' : 'wrong'}>
        {kindText(setup, verdict.kind, verdict)}
      </Words>
    </View>
  );
});

/** The run's log, the latest line first, for a window with room beside the field. */
export function RunLog({ setup }: { setup: RunSettings }): ReactElement {
  const verdicts = useRunLater((state) => state.verdicts);
  return (
    <Card style={styles.card}>
      <Words as="label" tone="muted">
        {t('run.log')}
      </Words>
      <ScrollView
        role="region"
        aria-label={t('run.log')}
        tabIndex={0}
        keyboardShouldPersistTaps="always"
      >
        {verdicts.length === 0 && (
          <Words tone="muted">{t('run.emptyLog')}</Words>
        )}
        {verdicts
          .map((verdict) => (
            <Line key={verdict.serial} {...{ verdict, setup }} />
          ))
          .reverse()}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 2, marginVertical: space(2), marginHorizontal: space(3) },
  line: {
    paddingVertical: space(2),
    borderTopWidth: 1,
    borderColor: tint.hairline,
  },
  time: { minWidth: space(10) },
});
