import { SETTINGS } from '@/constants/settings';
import { STATES } from '@/core/calls/districts';
import { firstName } from '@/core/calls/facts';
import { isCall } from '@/core/calls/shape';
import { tidyCall } from '@/core/callsign';
import type { ListenerSettings } from '@/core/settings';

export const STATION_FIELDS = [
  'ownCall',
  'ownName',
  'ownState',
  'ownNumber',
] as const;
export type StationField = (typeof STATION_FIELDS)[number];
export type OwnStation = Pick<ListenerSettings, StationField>;

/** Each gives what your station would key for a text, if it can key anything. */
const KEYED: Record<StationField, (typed: string) => string | undefined> = {
  ownCall: (typed) => [tidyCall(typed)].find(isCall),
  ownName: (typed) => firstName(typed.toUpperCase()),
  ownState: (typed) => [...STATES, 'DX'].find((it) => it === tidyCall(typed)),
  ownNumber: (typed) => /^#?0*([1-9]\d*)$/.exec(tidyCall(typed))?.[1],
};

/** A station as its form shows it. A field that was never given is empty. */
export const typedStation = (station: OwnStation): OwnStation =>
  Object.fromEntries(
    STATION_FIELDS.map((field) => [
      field,
      station[field] === SETTINGS[field].initial ? '' : station[field],
    ]),
  ) as OwnStation;

/** The settings that a form's valid fields make. An empty one takes its default. */
export function readStation(typed: OwnStation): Partial<OwnStation> {
  const valid: Partial<OwnStation> = {};
  for (const field of STATION_FIELDS) {
    const { initial, pattern } = SETTINGS[field];
    const value = typed[field].trim() ? KEYED[field](typed[field]) : initial;
    if (value !== undefined && pattern.test(value)) valid[field] = value;
  }
  return valid;
}
