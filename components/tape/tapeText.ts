import type { Run } from '@/core/run';
import { resultSquares, wrongEntries } from '@/core/tape/result';
import type { Tape } from '@/core/tape/tape';
import { t } from '@/i18n';
import { setupTitle } from '@/i18n/format';
import { linkToTape } from '@/services/game/tapes';

import { tapeTitle } from './tapeTitle';

const messageAbout = (tape: Tape, name: string, lines: string[]): string =>
  [
    t('tape.message.title', { title: tapeTitle(tape, name) }),
    ...lines,
    linkToTape(tape.code, name) ?? t('tape.message.code', { code: tape.code }),
  ].join('\n');

export const invitationText = (tape: Tape, name: string): string =>
  messageAbout(tape, name, [setupTitle(tape.recipe)]);

/** A result to share. It gives away no call, so it spoils the tape for nobody. */
export const sharedResultText = (tape: Tape, name: string, run: Run): string =>
  messageAbout(tape, name, [
    t('tape.message.result', {
      copied: run.total,
      calls: run.results.length,
      wrong: t('leaderboard.tape.wrong', { count: wrongEntries(run) }),
    }),
    resultSquares(run),
    ...(run.heardBefore ? [t('tape.laterHearing')] : []),
  ]);
