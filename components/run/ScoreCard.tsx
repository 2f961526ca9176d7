import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { FullSetup } from '@/core/settings';
import { useGroupSummary } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';
import { layout } from '@/theme/look';

import { Flash } from './VerdictEffects';
import { VerdictLine } from './VerdictLine';

/** Below this height, as above a small phone's keyboard, all goes in one row. */
const ROOMY = 170;

interface ScoreProps {
  best: number | undefined;
  roomy: boolean;
}

function Score({ best, roomy }: ScoreProps): ReactElement {
  const score = useRun(({ readout }) => readout.score);
  const beaten = best !== undefined && score > best;
  return (
    <View accessible style={roomy && layout.centre}>
      {roomy && (
        <Words as="label" tone="muted">
          {t('run.score')}
        </Words>
      )}
      <Words
        as={roomy ? 'hero' : 'display'}
        tone={beaten ? 'gold' : 'text'}
        testID="score"
      >
        {score}
      </Words>
      {best !== undefined && (
        <Words as={roomy ? 'small' : 'caption'} tone="muted">
          {t(beaten ? 'run.beaten' : 'run.toBeat', { total: best })}
        </Words>
      )}
    </View>
  );
}

export function ScoreCard({ setup }: { setup: FullSetup }): ReactElement {
  const best = useGroupSummary(setup).data?.best?.total;
  const [roomy, setRoomy] = useState(true);
  return (
    <Card
      style={[
        layout.fill,
        layout.centre,
        styles.card,
        !roomy && styles.cramped,
      ]}
      onLayout={({ nativeEvent }) =>
        setRoomy(nativeEvent.layout.height >= ROOMY)
      }
    >
      <Flash />
      <Score best={best} roomy={roomy} />
      <VerdictLine />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: 300, paddingVertical: 0, overflow: 'hidden' },
  cramped: { flexDirection: 'row', justifyContent: 'space-between' },
});
