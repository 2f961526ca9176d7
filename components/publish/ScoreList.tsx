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
import { queryClient, TOPICS } from '@/services/queryClient';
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

function loadNext(pages: ScorePages<unknown>): void {
  if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
}

/** Below the rows, so that a list with more to come never looks finished. */
function ListEnd({ pages }: { pages: ScorePages<unknown> }): ReactNode {
  if (pages.isFetching && !pages.isRefetching) return <Spinner />;
  if (pages.isFetchNextPageError) {
    const problem = problemText(pages.error);
    const text = t('leaderboard.moreFailed', { problem });
    return <Notice text={text} onAction={() => loadNext(pages)} />;
  }
  return (
    pages.hasNextPage && (
      <Pill
        label={t('leaderboard.more')}
        onPress={() => loadNext(pages)}
        busy={pages.isRefetching}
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
  const { data: rows, isFetching, isRefetching } = pages;
  const error = !pages.isFetchNextPageError && pages.error;
  const cached = rows?.length ? t('leaderboard.cached') : undefined;
  return (
    <List
      data={rows ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      onEndReached={pages.error ? undefined : () => loadNext(pages)}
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
              // This also fetches what is shown with the list, such as the operator's rank.
              onAction={() =>
                void queryClient.invalidateQueries({ queryKey: TOPICS.scores })
              }
              busy={isFetching}
            />
          )}
          {!error && isRefetching && (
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
