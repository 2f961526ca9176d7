import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { problemText } from '@/components/common/problemText';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import { useTapeCopies } from '@/hooks/useScores';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

function HardestFirst({ code }: { code: string }): ReactNode {
  const { data, error, refetch } = useTapeCopies(code);
  if (error) return <Notice text={problemText(error)} onAction={refetch} />;
  if (!data) return <Spinner />;
  const { ranked, calls } = data;
  return (
    <>
      <Words tone="secondary">{t('leaderboard.counts.about')}</Words>
      {[...(calls ?? [])]
        .sort((a, b) => a.copies - b.copies)
        .map(({ call, copies }) => (
          <View key={call} accessible style={layout.spread} testID="call-count">
            <Words as="call">{call}</Words>
            <Words tone="secondary">
              {t('leaderboard.counts.of', { copies, ranked })}
            </Words>
          </View>
        ))}
    </>
  );
}

/** How many operators copied each call of a made tape, behind a warning. */
export function CallCounts({ code }: { code: string }): ReactElement {
  const [stage, setStage] = useState<'closed' | 'warning' | 'shown'>('closed');
  const close = (): void => setStage('closed');
  const title = t('leaderboard.counts.title');
  return (
    <>
      <Pill
        label={title}
        onPress={() => setStage('warning')}
        testID="board-counts"
      />
      {stage !== 'closed' && (
        <Sheet title={title} onClose={close}>
          {stage === 'warning' && (
            <Words tone="secondary">{t('leaderboard.counts.warning')}</Words>
          )}
          <PillRow>
            <Pill label={t('common.close')} onPress={close} />
            {stage === 'warning' && (
              <Pill
                label={t('leaderboard.counts.show')}
                onPress={() => setStage('shown')}
                filled
              />
            )}
          </PillRow>
          {/* The list can be several screens long, so Close stands above it. */}
          {stage === 'shown' && <HardestFirst code={code} />}
        </Sheet>
      )}
    </>
  );
}
