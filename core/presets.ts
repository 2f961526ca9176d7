import {
  DEFAULT_RUN_SETTINGS,
  fullSetupOf,
  type RunSettings,
  type Ears,
} from './settings';

/** All that a preset decides. The mode and the listener's ears stay as they are. */
export type Preset = Omit<RunSettings, keyof Ears | 'mode' | 'tape'>;

/** These settings as a preset, to which the operator can return. */
export function presetOf(settings: RunSettings): Preset {
  const { mode: _mode, tape: _tape, ...setup } = fullSetupOf(settings);
  return { ...setup, pitchSpreadHz: settings.pitchSpreadHz };
}

const standard = presetOf(DEFAULT_RUN_SETTINGS);

/** From the easiest to the hardest. */
export const PRESETS = {
  firstLesson: {
    ...standard,
    callers: 1,
    baseWpm: 18,
    repeats: 5,
    speedSpread: 0,
    strengthSpreadDb: 0,
    farnsworthWpm: 10,
    longestCall: 4,
    noPortables: true,
  },
  clubNight: {
    ...standard,
    callers: 2,
    baseWpm: 18,
    runLengthSec: 180,
    fist: 1,
    speedSpread: 3,
    strengthSpreadDb: 8,
    noPortables: true,
  },
  standard,
  contest: {
    ...standard,
    callers: 4,
    baseWpm: 28,
    runLengthSec: 300,
    repeats: 2,
    clicks: 1,
    qsb: 1,
    noise: 1,
  },
  dxpedition: {
    ...standard,
    callers: 8,
    baseWpm: 32,
    runLengthSec: 300,
    repeats: 4,
    fist: 1,
    chirp: 1,
    qsb: 2,
    noise: 2,
  },
} satisfies Record<string, Preset>;

export type PresetName = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

/** The preset that these settings are, or null if they are the operator's own. */
export const presetNameOf = (settings: Preset): PresetName | null =>
  PRESET_NAMES.find((name) =>
    Object.entries(PRESETS[name]).every(
      ([field, value]) => settings[field as keyof Preset] === value,
    ),
  ) ?? null;
