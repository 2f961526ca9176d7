import { IMPAIRMENTS, RANGES } from '@/constants/settings';
import {
  MAX_LIST_BYTES,
  MAX_LIST_CALLS,
  type ListProblem,
} from '@/core/calls/ownList';
import {
  changedOptions,
  DEFAULT_OPTIONS,
  type Levels,
  type Listening,
  type PracticeOptions,
  type Setup,
} from '@/core/settings';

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

/** With commas between the thousands. */
export const countText = (count: number): string =>
  count.toLocaleString('en-GB');

export const callsText = (count: number): string =>
  t('lists.calls', { count, text: countText(count) });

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

/** An own list goes by its name for as long as it is on the device. */
function sourceText(
  source: PracticeOptions['callSource'],
  listName?: string,
): string {
  if (source === 'bundled' || source === 'weakSpots') {
    return t(`settings.source.${source}`);
  }
  return listName === undefined
    ? t('settings.changed.ownList')
    : t('settings.changed.namedList', { name: listName });
}

/** Names each practice option that is not standard. A standard run has none. */
export function optionsText(
  given: Partial<PracticeOptions>,
  listName?: string,
): string {
  const options = { ...DEFAULT_OPTIONS, ...given };
  const { speedSpread: wpm, strengthSpreadDb: db, tape } = options;
  const texts: Record<keyof PracticeOptions, () => string | false> = {
    mode: () => tape === null && t(`home.mode.${options.mode}`),
    speedSpread: () => t('settings.changed.speedSpread', { count: wpm }),
    strengthSpreadDb: () => t('settings.changed.strengthSpread', { count: db }),
    farnsworthWpm: () =>
      t('settings.changed.farnsworth', { wpm: options.farnsworthWpm }),
    callSource: () => sourceText(options.callSource, listName),
    longestCall: () =>
      t('settings.changed.longestCall', { length: options.longestCall }),
    noPortables: () => t('settings.noPortables'),
    tape: () => t('settings.changed.tape', { code: tape }),
  };
  return dotted(...changedOptions(given).map((name) => texts[name]()));
}

/** With its title, this names every field of a setup's signature. */
export const setupDetail = (
  setup: Setup & Partial<PracticeOptions>,
  listName?: string,
): string =>
  dotted(
    setup.repeats === null
      ? t('common.unlimitedRepeats')
      : t('common.repeats', { count: setup.repeats }),
    impairmentsText(setup),
    optionsText(setup, listName),
  );

/** The listening settings, which are not in the signature. */
export const listeningText = ({
  binaural,
  pitchSpreadHz,
  toneCentreHz = RANGES.toneCentreHz.initial,
  resultTones = false,
  keepEarphonesAwake = false,
}: Pick<Listening, 'binaural' | 'pitchSpreadHz'> &
  Partial<Listening>): string =>
  dotted(
    t(binaural ? 'common.binaural' : 'common.mono'),
    t('common.spread', { hz: pitchSpreadHz }),
    toneCentreHz !== RANGES.toneCentreHz.initial &&
      t('settings.changed.toneCentre', { hz: toneCentreHz }),
    resultTones && t('settings.resultTones'),
    keepEarphonesAwake && t('settings.changed.earphonesAwake'),
  );

export const refusalText = (reason: ListProblem): string =>
  t(`lists.refused.${reason}`, {
    megabytes: MAX_LIST_BYTES / 2 ** 20,
    calls: countText(MAX_LIST_CALLS),
  });

/** A callsign letter by letter, so that a screen reader does not pronounce it. */
export const spelled = (call: string): string => [...call].join(' ');
