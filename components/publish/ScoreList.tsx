import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { List } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Spinner } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import type { ScorePages } from '@/hooks/useScorePages';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { WhyWaiting } from './WhyWaiting';

const SLOW_MS = 700;

interface Props<Listed> {
  pages: ScorePages<Listed>;
  aside: ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  emptyText: string;
  /** Follows the reason why the list could not be fetched. */
  errorHint?: string;
  renderRow: (row: Listed, index: number) => ReactElement;
}

/** Below the rows, so that a list with more to come never looks finished. */
function ListEnd({ pages }: { pages: ScorePages<unknown> }): ReactNode {
  if (pages.loading) return <Spinner />;
  if (pages.nextError) {
    const problem = problemText(pages.nextError);
    const text = t('leaderboard.moreFailed', { problem });
    return <Notice text={text} onAction={pages.loadNext} />;
  }
  return (
    pages.hasNext && (
      <Pill
        label={t('leaderboard.more')}
        onPress={pages.loadNext}
        busy={pages.refreshing}
      />
    )
  );
}

/** Scores from the server, a page at a time, with the offline notice. */
export function ScoreList<Listed extends { id: string }>({
  pages,
  aside,
  above,
  below,
  emptyText,
  errorHint,
  renderRow,
}: Props<Listed>): ReactElement {
  const { rows, error, loading, refreshing } = pages;
  const cached = rows?.length ? t('leaderboard.cached') : undefined;
  return (
    <List
      data={rows ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      onEndReached={error || pages.nextError ? undefined : pages.loadNext}
      ListFooterComponent={
        <View style={layout.stack}>
          <ListEnd pages={pages} />
          {below}
        </View>
      }
      aside={aside}
      above={
        <>
          {above}
          {error && (
            <Notice
              text={[problemText(error), cached, errorHint]
                .filter(Boolean)
                .join(' ')}
              onAction={pages.retry}
              busy={loading || refreshing}
            />
          )}
          {!error && refreshing && (
            <WhyWaiting afterMs={SLOW_MS} text={t('leaderboard.refreshing')} />
          )}
          {!error && rows?.length === 0 && (
            <Words tone="secondary">{emptyText}</Words>
          )}
        </>
      }
    />
  );
}
