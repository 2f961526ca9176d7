import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Waiting } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import type { GroupSummary } from '@/core/bests/group';
import type { FullSetup } from '@/core/settings';
import { useGroupSummary } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { dayText, dotted, kindText, listeningText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

interface LineProps {
  summary: GroupSummary;
  setup: FullSetup;
}

function BestLine({
  summary: { best, runCount },
  setup,
}: LineProps): ReactElement {
  return (
    <>
      <Icon name={best ? 'trophy' : 'trophy-outline'} tone="gold" />
      <View style={layout.fill}>
        <Words as="label" tone="secondary">
          {t('home.best')}
        </Words>
        {best ? (
          <Words as="small" tone="muted">
            {dotted(
              dayText(best.startedAt),
              t('common.runs', { count: runCount }),
              listeningText(best),
            )}
          </Words>
        ) : (
          <Words as="small" tone="muted" testID="home-best">
            {kindText(setup, 'noBest')}
          </Words>
        )}
      </View>
      {best && (
        <Words as="display" tone="gold" testID="home-best">
          {kindText(setup, 'figure', { count: best.total })}
        </Words>
      )}
    </>
  );
}

/** It keeps its height while it loads, so that no preset moves under a thumb. */
export function CurrentBest({ setup }: { setup: FullSetup }): ReactElement {
  const stack = useStack();
  const query = useGroupSummary(setup);
  if (query.isError) return <Waiting query={query} />;
  if (!query.data) return <Card style={styles.card} />;

  const { algoVersion, setupSignature, best } = query.data;
  const line = <BestLine summary={query.data} setup={setup} />;
  return (
    <>
      <UnreadableNotices groups={[query.data]} />
      {best ? (
        <Tap
          onPress={() =>
            stack.navigate('Setup', { algoVersion, setupSignature })
          }
          style={[cardStyles.card, cardStyles.gold, styles.card]}
        >
          {line}
        </Tap>
      ) : (
        <Card style={styles.card}>{line}</Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingVertical: space(2),
  },
});
