import type { ReactElement } from 'react';

import { Choices } from '@/components/common/Choices';
import { Words } from '@/components/common/Words';
import { OwnRankCard } from '@/components/publish/OwnRankCard';
import { scoreDetail } from '@/components/publish/scoreDetail';
import { ScoreList } from '@/components/publish/ScoreList';
import { ScoreRow } from '@/components/publish/ScoreRow';
import {
  BOARD_VIEWS,
  filtersIn,
  type BoardLink,
  type BoardView,
} from '@/core/publishing';
import type { Setup } from '@/core/settings';
import { useLeaderboard, useOwnRank, type Board } from '@/hooks/useScores';
import { t } from '@/i18n';
import { dotted, setupDetail, setupTitle } from '@/i18n/format';

import { BoardFilters } from './BoardFilters';

const RANKED = { replayed: true, best: true };

interface Props {
  /** The filters live in the screen's address, so that a reload keeps them. */
  link: BoardLink;
  onChange: (link: BoardLink) => void;
  /** The operator's present setup, for "My setup". */
  setup: Setup;
}

export function Rankings({ link, onChange, setup }: Props): ReactElement {
  const filter = filtersIn(link);
  const view = BOARD_VIEWS.find((each) => each === link.view) ?? 'top';
  const boards: Record<BoardView, Board> = {
    top: { ...filter, ...RANKED },
    setup: { setup, ...RANKED },
    all: filter,
  };
  const own = useOwnRank(boards[view]);
  return (
    <ScoreList
      pages={useLeaderboard(boards[view])}
      emptyText={t(`leaderboard.empty.${view}`)}
      aside={
        <>
          <Choices
            name={t('leaderboard.show')}
            options={BOARD_VIEWS}
            labelOf={(each) => t(`leaderboard.view.${each}`)}
            value={view}
            onChange={(next) => onChange({ ...filter, view: next })}
          />
          {view === 'setup' ? (
            <Words as="strong">
              {dotted(setupTitle(setup), setupDetail(setup))}
            </Words>
          ) : (
            <BoardFilters
              filter={filter}
              onChange={(next) => onChange({ ...next, view })}
            />
          )}
          <Words as="caption" tone="muted">
            {t(`leaderboard.about.${view}`)} {t('leaderboard.selfDeclared')}
          </Words>
          {own && (
            <OwnRankCard
              place={t('leaderboard.ownRank', { rank: own.rank })}
              result={t('common.points', { count: own.score.total })}
            />
          )}
        </>
      }
      renderRow={(score, index) => (
        <ScoreRow score={score} detail={scoreDetail(score)} rank={index + 1} />
      )}
    />
  );
}
