import { choice, offAtFirst, range, text, toggle } from './settingTypes';

export const IMPAIRMENTS = [
  'fist',
  'chirp',
  'clicks',
  'hum',
  'qsb',
  'noise',
] as const;
export type Impairment = (typeof IMPAIRMENTS)[number];

export const MODE_NAMES = ['pileup', 'ladder', 'tape', 'onAir'] as const;
export type ModeName = (typeof MODE_NAMES)[number];

export const PUBLISH_MODES = ['manual', 'prompt', 'auto'] as const;

/** An own list is named by `list:` and its id. */
export type CallSource = 'bundled' | 'weakSpots' | `list:${string}`;

/*
 * These tables are the one declaration of each setting. The types, validation,
 * storage, signature, controls, summaries and CSV all follow from them. A
 * setting's words stand under its name in i18n/en/settings.json.
 */

export const LEVEL = range(0, 3, 0);

/** The ten settings that are always in the signature, in its order. */
export const SETUP = {
  callers: range(1, 10, 3),
  baseWpm: range(10, 50, 20),
  runLengthSec: range(60, 600, 120, 30),
  /** The total number of sends; null is unlimited. */
  repeats: { ...range(1, 5, 3), nullable: true },
  fist: LEVEL,
  chirp: LEVEL,
  clicks: LEVEL,
  hum: LEVEL,
  qsb: LEVEL,
  noise: LEVEL,
};

/** A run on air may also last this long. No other kind outlasts the setup's range. */
export const LONG_RUNS_SEC = [900, 1800, 3600];

/**
 * The practice options. The signature lists, in this order, those that differ
 * from their defaults. So a new one goes last, its default is how runs were
 * played before it, and no default ever changes.
 */
export const OPTIONS = {
  mode: choice(MODE_NAMES, 'pileup'),
  /** How many WPM a caller may be on either side of the base speed. */
  speedSpread: range(0, 10, 10),
  /** How far below full strength a caller may be. */
  strengthSpreadDb: range(0, 20, 20),
  /** The overall speed to which letter gaps are stretched, if they are. */
  farnsworthWpm: offAtFirst(range(5, 30, 10)),
  callSource: text<CallSource>(
    /^(bundled|weakSpots|list:[0-9a-f]+)$/,
    'bundled',
  ),
  longestCall: offAtFirst(range(3, 20, 5)),
  noPortables: toggle(false),
  /** The code of the tape that is played. Only a run has one. */
  tape: offAtFirst(text(/./, '')),
  /** How callers on air behave: patient, polite, eager or unruly. */
  manners: choice<number>([0, 1, 2, 3], 1),
  /** The event on air, named by what its callers send for you to copy. */
  exchange: choice(
    ['none', 'serial', 'zone', 'state', 'name', 'nameState', 'classSection'],
    'none',
  ),
};

/** The listener's own choices, which no exercise, link or stored setup changes. */
export const LISTENER_SETTINGS = {
  binaural: toggle(true),
  toneCentreHz: range(450, 900, 750, 10),
  resultTones: toggle(false),
  keepEarphonesAwake: toggle(false),
  /** The call that your station sends on air. */
  ownCall: text(/^[A-Z0-9/]{3,20}$/, 'N0CALL'),
  /** The rest of your station. Each is empty until it is given. */
  ownName: text(/^([A-Z]{2,12})?$/, ''),
  /** A state, a province or DX. */
  ownState: text(/^([A-Z]{2})?$/, ''),
  /** Your number in a club, which you send in place of your state. */
  ownNumber: text(/^\d{0,6}$/, ''),
};

/** All that a run is played with. The last two parts are in no signature. */
export const SETTINGS = {
  ...SETUP,
  ...OPTIONS,
  pitchSpreadHz: range(300, 900, 500, 50),
  ...LISTENER_SETTINGS,
};
