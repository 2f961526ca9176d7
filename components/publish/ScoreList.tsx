import type { ReactElement, ReactNode } from 'react';

import type { Score } from '@/core/api/scores';
import type { ScorePages } from '@/hooks/useScores';
import { t } from '@/i18n';

import { List } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { problemText } from '@/components/common/problemText';
import { Spinner } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';

interface Props<Row> {
  pages: ScorePages<Row>;
  above: ReactNode;
  emptyText: string;
  renderRow: (row: Row, index: number) => ReactElement;
}

/** Scores from the server, a page at a time, with the offline notice. */
export function ScoreList<Row extends Score>({
  pages,
  above,
  emptyText,
  renderRow,
}: Props<Row>): ReactElement {
  const { rows, error, loading } = pages;
  const cached = rows?.length ? ` ${t('leaderboard.cached')}` : '';
  return (
    <List
      data={rows ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      onEndReached={pages.loadMore}
      ListFooterComponent={loading ? Spinner : null}
      above={
        <>
          {above}
          {error && (
            <Notice text={problemText(error) + cached} onAction={pages.retry} />
          )}
          {!error && rows?.length === 0 && (
            <Words tone="secondary">{emptyText}</Words>
          )}
        </>
      }
    />
  );
}
