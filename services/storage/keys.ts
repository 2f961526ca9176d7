import type { GroupRef, RunRef } from '@/core/run';

export const SETTINGS_KEY = 'settings';
export const profileKey = (userId: string): string => `profile:${userId}`;

/** The kinds of row that a group has, in the order in which they are deleted. */
export const GROUP_KINDS = ['queued', 'best', 'index', 'run'] as const;
type Kind = (typeof GROUP_KINDS)[number];

export const groupKey = (kind: Kind, group: GroupRef): string =>
  `${kind}:${group.algoVersion}:${group.setupSignature}`;

export const runKey = (kind: 'run' | 'queued', run: RunRef): string =>
  `${groupKey(kind, run)}:${run.id}`;

export const pageKey = (group: GroupRef, page: number): string =>
  `${groupKey('index', group)}:${page}`;

/** The run that a key names. A key of a whole group gives an empty id. */
export function refIn(key: string): RunRef {
  const [, version, setupSignature = '', id = ''] = key.split(':');
  return { algoVersion: Number(version), setupSignature, id };
}

/** Sorts things by group. Each group is named by the key of its `best` row. */
export function byGroup<T>(
  items: readonly T[],
  groupOf: (item: T) => GroupRef,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const name = groupKey('best', groupOf(item));
    const members = groups.get(name);
    if (members) members.push(item);
    else groups.set(name, [item]);
  }
  return groups;
}
