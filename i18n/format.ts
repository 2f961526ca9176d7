import { IMPAIRMENTS } from '@/constants/settings';
import type { Levels, Settings, Setup } from '@/core/settings';

import { t } from '.';

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const days = new Intl.DateTimeFormat('en-GB', DAY);
const moments = new Intl.DateTimeFormat('en-GB', {
  ...DAY,
  hour: '2-digit',
  minute: '2-digit',
});

export const dayText = (iso: string): string => days.format(new Date(iso));
export const momentText = (iso: string): string =>
  moments.format(new Date(iso));

export const clockText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** A length in words, which a screen reader does not take for a time of day. */
export function lengthText(seconds: number): string {
  const [min, sec] = [Math.floor(seconds / 60), seconds % 60];
  return sec
    ? t('common.minutesSeconds', { min, sec })
    : t('common.minutes', { min });
}

/** With a true minus sign. */
export const signedText = (value: number): string =>
  String(value).replace('-', '−');

export const dotted = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const setupTitle = (setup: Setup): string =>
  dotted(
    t('common.callers', { count: setup.callers }),
    t('common.wpm', { wpm: setup.baseWpm }),
    lengthText(setup.runLengthSec),
  );

const impairmentsText = (levels: Levels): string =>
  IMPAIRMENTS.filter((name) => levels[name] > 0)
    .map((name) => `${t(`settings.impairment.${name}.short`)} ${levels[name]}`)
    .join(', ') || t('common.noImpairments');

/** With its title, this names every field of a setup's signature. */
export const setupDetail = (setup: Setup): string =>
  dotted(
    setup.repeats === null
      ? t('common.unlimitedRepeats')
      : t('common.repeats', { count: setup.repeats }),
    impairmentsText(setup),
  );

/** The two listening settings that are not in the signature. */
export const listeningText = ({
  binaural,
  pitchSpreadHz,
}: Pick<Settings, 'binaural' | 'pitchSpreadHz'>): string =>
  dotted(
    t(binaural ? 'common.binaural' : 'common.mono'),
    t('common.spread', { hz: pitchSpreadHz }),
  );

/** A callsign letter by letter, so that a screen reader does not pronounce it. */
export const spelled = (call: string): string => [...call].join(' ');
