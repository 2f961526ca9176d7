import type { ReactElement } from 'react';

import { BestFigure } from '@/components/common/BestFigure';
import { Card, cardStyles } from '@/components/common/Card';
import { Tap } from '@/components/common/Tap';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Waiting } from '@/components/common/Waiting';
import type { FullSetup } from '@/core/settings';
import { useStack } from '@/hooks/routes';
import { useGroupSummary } from '@/hooks/historyQueries';
import { t } from '@/i18n';

export function CurrentBest({ setup }: { setup: FullSetup }): ReactElement {
  const stack = useStack();
  const query = useGroupSummary(setup);
  if (!query.data) return <Waiting query={query} />;

  const { algoVersion, setupSignature, best, runCount } = query.data;
  const figure = (
    <BestFigure
      label={t('home.best')}
      best={best}
      runCount={runCount}
      testID="home-best"
    />
  );
  return (
    <>
      <UnreadableNotices groups={[query.data]} />
      {best ? (
        <Tap
          onPress={() =>
            stack.navigate('Setup', { algoVersion, setupSignature })
          }
          style={[cardStyles.card, cardStyles.gold]}
        >
          {figure}
        </Tap>
      ) : (
        <Card>{figure}</Card>
      )}
    </>
  );
}
