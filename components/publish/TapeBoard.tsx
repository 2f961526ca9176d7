import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import {
  rankAt,
  type OwnTape,
  type TapeBoardSize,
  type TapeScore,
} from '@/core/api/tapes';
import { readTapeCode } from '@/core/tape/readCode';
import { useTapeBoard } from '@/hooks/useTapeBoard';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import { boardCsv } from '@/services/api/boardCsv';
import { api, hasServer } from '@/services/api/server';
import { shareFile } from '@/services/device/files';

import { CallCounts } from './CallCounts';
import { OwnRankCard } from './OwnRankCard';
import { ScoreList } from './ScoreList';
import { ScoreRow } from './ScoreRow';

interface Props {
  code: string;
  /** How many calls the tape has, once that is known. */
  calls?: number;
  /** The rest of the tape's page, which a wide window shows beside the board. */
  above: ReactElement;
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
        icon="download-outline"
        onPress={mutate}
        busy={isPending}
        testID="board-export"
      />
      {error && <Notice text={problemText(error)} />}
    </>
  );
}

function ServedBoard({ code, calls, above }: Props): ReactElement {
  const { pages, size, own } = useTapeBoard(code);
  const isMade = !readTapeCode(code).tape?.daily;
  return (
    <ScoreList
      pages={pages}
      emptyText={t('leaderboard.tape.empty')}
      errorHint={t('leaderboard.tape.stillPlays')}
      aside={above}
      above={
        <>
          <SectionLabel>{t('leaderboard.tape.title')}</SectionLabel>
          {own && (
            <OwnRankCard
              place={placeText(own)}
              result={copiesText(own.score, calls)}
            />
          )}
          {!!pages.rows?.length && (
            <>
              {size && (
                <Words tone="secondary" testID="board-size">
                  {sizeText(size)}
                </Words>
              )}
              {isMade && <CallCounts code={code} />}
              <ExportBoard code={code} />
              <Words as="caption" tone="muted">
                {t('leaderboard.selfDeclared')}
              </Words>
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

/** The list that fills a tape's page. */
export function TapeBoard(props: Props): ReactElement {
  if (hasServer) return <ServedBoard {...props} />;
  return (
    <Scroll>
      {props.above}
      <Words as="small" tone="muted">
        {t('leaderboard.tape.noServer')}
      </Words>
    </Scroll>
  );
}
