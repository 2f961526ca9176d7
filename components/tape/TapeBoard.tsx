import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { problemText } from '@/components/common/problemText';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { OwnRankCard } from '@/components/publish/OwnRankCard';
import { ScoreList } from '@/components/publish/ScoreList';
import { ScoreRow } from '@/components/publish/ScoreRow';
import {
  FEWEST_TO_COUNT,
  rankAt,
  type OwnTape,
  type TapeBoardSize,
  type TapeScore,
} from '@/core/api/tapes';
import type { Tape } from '@/core/tape/tape';
import {
  useBoardHearing,
  useTapeBoardSize,
  useTapeScores,
} from '@/hooks/useScores';
import { useCallCount } from '@/hooks/useTape';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import { boardCsv } from '@/services/api/boardCsv';
import { api, hasServer } from '@/services/api/server';
import { shareFile } from '@/services/device/files';

import { CallCounts } from './CallCounts';
import { OwnResults } from './OwnResults';
import { SoundCheck } from './SoundCheck';

interface Props {
  tape: Tape;
  /** Says what the tape is. A wide window shows it beside the board. */
  card: ReactElement;
  /** A narrow window then shows the card below the board, not above it. */
  boardFirst: boolean;
}

const copiesText = (
  { total, wrongEntries }: TapeScore,
  calls?: number,
): string =>
  dotted(
    calls
      ? t('leaderboard.tape.copiedOf', { total, calls })
      : t('leaderboard.tape.copied', { count: total }),
    t('leaderboard.tape.wrong', { count: wrongEntries }),
  );

const placeText = ({ rank, others }: NonNullable<OwnTape['own']>): string =>
  rank === null
    ? t('leaderboard.tape.ownUnranked')
    : t('leaderboard.tape.ownRank', { rank, ranked: others + 1 });

const sizeText = ({ ranked, unranked }: TapeBoardSize): string =>
  dotted(
    t('leaderboard.tape.ranked', { ranked }),
    unranked > 0 && t('leaderboard.tape.unranked', { count: unranked }),
  );

function ExportBoard({ code }: { code: string }): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      shareFile({
        name: `tape-${code}-board.csv`,
        type: 'text/csv',
        fill: async (write) => write(await boardCsv(api, code)),
      }),
  });
  return (
    <>
      <Pill
        label={t('leaderboard.tape.export')}
        onPress={mutate}
        busy={isPending}
        testID="board-export"
      />
      {error && <Notice text={problemText(error)} />}
    </>
  );
}

function ServedBoard({ tape, card, boardFirst }: Props): ReactElement {
  const { code } = tape;
  const pages = useTapeScores(code);
  const size = useTapeBoardSize(code);
  const own = useBoardHearing(code, true);
  const calls = useCallCount(tape);
  const hasCounts = !tape.daily && !!size && size.ranked >= FEWEST_TO_COUNT;
  const isCardLast = !useWide() && boardFirst;
  return (
    <ScoreList
      // A page that was already open starts again from its top.
      key={String(isCardLast)}
      pages={pages}
      emptyText={t('leaderboard.tape.empty')}
      errorHint={t('leaderboard.tape.stillPlays')}
      aside={!isCardLast && card}
      below={isCardLast && card}
      above={
        <>
          <SectionLabel>{t('leaderboard.tape.title')}</SectionLabel>
          {own && (
            <OwnRankCard
              place={placeText(own)}
              result={copiesText(own.score, calls)}
            />
          )}
          {!!pages.data?.length && (
            <>
              {size && (
                <Words tone="secondary" testID="board-size">
                  {sizeText(size)}
                </Words>
              )}
              <PillRow>
                {hasCounts && <CallCounts code={code} />}
                <ExportBoard code={code} />
              </PillRow>
            </>
          )}
        </>
      }
      renderRow={(score, index) => (
        <ScoreRow
          score={score}
          detail={[copiesText(score, calls)]}
          rank={rankAt(score, index)}
        />
      )}
    />
  );
}

/** Fills a tape's page: its card, the operator's results, the sound check and the board. */
export function TapeBoard({ tape, card, boardFirst }: Props): ReactElement {
  const cards = (
    <>
      {card}
      <OwnResults tape={tape} />
      <SoundCheck />
    </>
  );
  return hasServer ? (
    <ServedBoard tape={tape} card={cards} boardFirst={boardFirst} />
  ) : (
    <Scroll>{cards}</Scroll>
  );
}
