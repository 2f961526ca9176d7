import { IMPAIRMENTS, SETTINGS } from '@/constants/settings';
import type { RunSummary } from '@/core/bests/group';
import {
  MAX_LIST_BYTES,
  MAX_LIST_CALLS,
  type ListProblem,
} from '@/core/calls/ownList';
import { kindOf, type KindSettings } from '@/core/kinds';
import {
  changedOptions,
  DEFAULT_OPTIONS,
  type FullSetup,
  type Levels,
  type Listening,
  type PracticeOptions,
  type RunSettings,
  type Setup,
} from '@/core/settings';
import { speedOf } from '@/core/speed';

import { t } from '.';
import type kinds from './en/kinds.json';

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const days = new Intl.DateTimeFormat('en-GB', DAY);
const moments = new Intl.DateTimeFormat('en-GB', {
  ...DAY,
  hour: '2-digit',
  minute: '2-digit',
});

export const dayText = (iso: string): string => days.format(new Date(iso));
/** A date such as 2027-03-01. It is read as local noon, so no time zone moves it. */
export const dateText = (date: string): string => dayText(`${date}T12:00:00`);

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

/** A dash stands for a share of nothing. */
export const percentText = (percent: number | null): string =>
  percent === null ? '–' : `${percent}%`;

/** With a true minus sign. */
export const signedText = (value: number): string =>
  String(value).replace('-', '−');

export const dotted = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' · ');

type Bare<Key> = Key extends `${infer Stem}_${string}` ? Stem : Key;

/** A kind of run's own words for something, or else those of the kind that it builds on. */
export const kindText = (
  setup: KindSettings,
  key: Bare<keyof typeof kinds.pileup>,
  values: object = {},
): string =>
  t(
    kindOf(setup).names.map((name) => `kinds.${name}.${key}`),
    { ...values, defaultValue: '' },
  );

/** One of a setting's texts, or none. A key such as `value_2` is for that value alone. */
export const settingText = (
  name: keyof RunSettings,
  part: 'name' | 'hint' | 'dial' | 'value' | 'summary',
  value?: unknown,
): string =>
  t(`settings.of.${name}.${part}`, {
    context: String(value),
    count: typeof value === 'number' ? value : undefined,
    defaultValue: '',
  });

export function setupTitle(setup: Setup & Partial<PracticeOptions>): string {
  const { baseWpm, farnsworthWpm = null } = setup;
  const wpm = speedOf({ baseWpm, farnsworthWpm });
  return dotted(
    t('common.callers', { count: setup.callers }),
    t(wpm < baseWpm ? 'common.spacedWpm' : 'common.wpm', { wpm, baseWpm }),
    lengthText(setup.runLengthSec),
  );
}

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

/** The kind of run, such as "Drill · Ladder". The plain pileup goes without saying. */
export const kindName = (setup: KindSettings): string =>
  dotted(
    ...kindOf(setup).names.map((name) =>
      t(`kinds.${name}.name`, { defaultValue: '' }),
    ),
  );

/** Names each practice option that is not standard, apart from the kind of run. */
export function optionsText(
  given: Partial<PracticeOptions>,
  listName?: string,
): string {
  const options = { ...DEFAULT_OPTIONS, ...given };
  const textOf = (name: keyof PracticeOptions): string => {
    if (name === 'callSource') return sourceText(options.callSource, listName);
    return settingText(name, 'summary', options[name]);
  };
  return dotted(...changedOptions(given).map(textOf));
}

/** Patient callers never leave, so their repeats are named only to tell setups apart. */
function repeatsText({
  repeats,
  manners,
}: Setup & Partial<PracticeOptions>): string {
  if (manners === 0 && repeats === SETTINGS.repeats.initial) return '';
  return repeats === null
    ? t('common.unlimitedRepeats')
    : t('common.repeats', { count: repeats });
}

/** With its kind and its title, this names every field of a setup's signature. */
export const setupDetail = (
  setup: Setup & Partial<PracticeOptions>,
  listName?: string,
): string =>
  dotted(
    repeatsText(setup),
    impairmentsText(setup),
    optionsText(setup, listName),
  );

/** Names each listening setting that is not at its default. */
export const listeningText = ({
  binaural,
  pitchSpreadHz,
  toneCentreHz = SETTINGS.toneCentreHz.initial,
  resultTones = false,
  keepEarphonesAwake = false,
}: Pick<Listening, 'binaural' | 'pitchSpreadHz'> &
  Partial<Listening>): string =>
  dotted(
    !binaural && t('common.mono'),
    pitchSpreadHz !== SETTINGS.pitchSpreadHz.initial &&
      t('common.spread', { hz: pitchSpreadHz }),
    toneCentreHz !== SETTINGS.toneCentreHz.initial &&
      t('settings.changed.toneCentre', { hz: toneCentreHz }),
    resultTones && settingText('resultTones', 'name'),
    keepEarphonesAwake && t('settings.changed.earphonesAwake'),
  );

export const listRefusalText = (reason: ListProblem): string =>
  t(`lists.refused.${reason}`, {
    megabytes: MAX_LIST_BYTES / 2 ** 20,
    calls: countText(MAX_LIST_CALLS),
  });

/** A callsign letter by letter, so that a screen reader does not pronounce it. */
export const spelled = (call: string): string => [...call].join(' ');

/** The figure by which a run is ranked, with its kind's unit. */
export const figureText = (setup: FullSetup, count: number): string =>
  kindText(setup, 'figure', {
    count,
    overallWpm: setup.farnsworthWpm,
    context: (setup.farnsworthWpm ?? count) < count && 'spaced',
  });

/** What a list shows for a run: its figure, or why it has none. */
export const resultText = (
  setup: FullSetup,
  { complete, figure }: RunSummary,
): string =>
  figure === null
    ? t(complete ? 'setup.noFigure' : 'setup.incomplete')
    : figureText(setup, figure);
