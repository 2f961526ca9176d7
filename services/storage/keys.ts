import type { GroupRef, RunRef } from '@/core/run';

export const SETTINGS_KEY = 'settings';
export const profileKey = (userId: string): string => `profile:${userId}`;

/** The kinds of row in the history, in the order in which they are deleted. */
export const HISTORY_KINDS = ['queued', 'best', 'index', 'run'] as const;
type Kind = (typeof HISTORY_KINDS)[number];

export const groupKey = (kind: Kind, group: GroupRef): string =>
  `${kind}:${group.algoVersion}:${group.setupSignature}`;

export const runKey = (kind: 'run' | 'queued', run: RunRef): string =>
  `${groupKey(kind, run)}:${run.id}`;

const GROUP_KEY = /^(run|best):(\d+):([0-9a-f]{64})/;

/** Every group that these keys speak of, and how many runs each has. */
export function groupsIn(
  keys: readonly string[],
): { group: GroupRef; runRows: number }[] {
  const groups = new Map<string, { group: GroupRef; runRows: number }>();
  for (const key of keys) {
    const [, kind, version, setupSignature] = GROUP_KEY.exec(key) ?? [];
    if (!setupSignature) continue;
    const name = `${version}:${setupSignature}`;
    let found = groups.get(name);
    if (!found) {
      const group = { algoVersion: Number(version), setupSignature };
      groups.set(name, (found = { group, runRows: 0 }));
    }
    if (kind === 'run') found.runRows++;
  }
  return [...groups.values()];
}
