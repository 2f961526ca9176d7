import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLabel } from '@/components/common/CardLabel';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Waiting } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import type { FullSetup } from '@/core/settings';
import { useGroupSummary } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { dayText, dotted, figureText, kindText } from '@/i18n/format';
import { layout, space, tint } from '@/theme/look';

/** The foot of the setup's card. It is one height with or without a best, so nothing moves as it loads. */
export function CurrentBest({ setup }: { setup: FullSetup }): ReactElement {
  const stack = useStack();
  const query = useGroupSummary(setup);
  if (query.isError) return <Waiting query={query} />;
  if (!query.data) return <View style={styles.line} />;

  const { algoVersion, setupSignature, best, runCount } = query.data;
  return (
    <>
      {best ? (
        <Tap
          onPress={() =>
            stack.navigate('Setup', { algoVersion, setupSignature })
          }
          style={[layout.row, styles.line]}
        >
          <Icon name="trophy" tone="gold" />
          <CardLabel
            label={t('home.best')}
            detail={dotted(
              dayText(best.startedAt),
              t('common.runs', { count: runCount }),
            )}
            style={layout.fill}
          />
          <Words as="title" tone="gold" testID="home-best">
            {figureText(setup, best.figure)}
          </Words>
        </Tap>
      ) : (
        <View style={[layout.centre, styles.line]}>
          <Words as="small" tone="muted" testID="home-best">
            {kindText(setup, 'noBest')}
          </Words>
        </View>
      )}
      <UnreadableNotices groups={[query.data]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 52,
    paddingTop: space(2),
    borderTopWidth: 1,
    borderColor: tint.hairline,
  },
});
