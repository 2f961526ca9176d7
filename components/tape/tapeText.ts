import { copyRate } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { resultSquares, wrongEntries } from '@/core/tape/result';
import type { Tape } from '@/core/tape/tape';
import { t } from '@/i18n';
import { dayText, setupTitle } from '@/i18n/format';
import { linkToTape } from '@/services/game/tapes';

export const tapeName = ({ daily }: Tape): string =>
  daily
    ? t('tape.daily', {
        speed: t(`tape.speed.${daily.speed}`),
        // With no time zone it is read as local noon, so the date stays as named.
        day: dayText(`${daily.day}T12:00:00`),
      })
    : t('tape.made');

const messageAbout = (tape: Tape, lines: string[]): string =>
  [
    t('tape.message.title', { name: tapeName(tape) }),
    ...lines,
    linkToTape(tape.code, '') ?? t('tape.message.code', { code: tape.code }),
  ].join('\n');

export const invitationText = (tape: Tape): string =>
  messageAbout(tape, [setupTitle(tape.recipe)]);

/** A result to share. It gives away no call, so it spoils the tape for nobody. */
export const resultText = (tape: Tape, run: Run): string =>
  messageAbout(tape, [
    t('tape.message.result', {
      copied: run.total,
      calls: copyRate(run.results).heard,
      wrong: t('tape.message.wrong', { count: wrongEntries(run) }),
    }),
    resultSquares(run),
    ...(run.heardBefore ? [t('tape.message.notFirst')] : []),
  ]);
