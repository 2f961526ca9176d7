import type { GroupRef, RunRef } from '@/core/run';

export const SETTINGS_KEY = 'settings';
/** This row is there after a browser has erased a corrupt database. */
export const ERASED_KEY = 'erased';
export const profileKey = (userId: string): string => `profile:${userId}`;

/** The kinds of row whose key names a run. */
type Kind = 'run' | 'queued' | 'digests';

/** How a kind's keys begin: those of one group, or else all of them. */
export const prefixOf = (kind: Kind, group?: GroupRef): string =>
  group ? `${kind}:${group.algoVersion}:${group.setupSignature}:` : `${kind}:`;

export const runKey = (kind: Kind, run: RunRef): string =>
  prefixOf(kind, run) + run.id;

export function refIn(key: string): RunRef {
  const [, version, setupSignature = '', id = ''] = key.split(':');
  return { algoVersion: Number(version), setupSignature, id };
}
