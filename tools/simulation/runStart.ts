import { BUNDLED_LIST_ID } from '@/constants/rules';
import { signatureText } from '@/core/bests/signature';
import { runSettingsOf, versionOf } from '@/core/kinds';
import type { RunStart } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { sha256 } from '@/server/sha256';

const FIRST_RUN_MS = Date.UTC(2025, 0, 1, 18);
const BETWEEN_RUNS_MS = 5 * 3600_000;

/** A run's start in Node. A higher seed is a later run, with another id. */
export function runStartFor(settings: RunSettings, seed: number): RunStart {
  const setup = runSettingsOf(settings);
  const laterMs = (Math.abs(seed) % 100_000) * BETWEEN_RUNS_MS;
  return {
    id: sha256(`${seed}`).replace(
      /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
      '$1-$2-4$3-8$4-$5',
    ),
    startedAt: new Date(FIRST_RUN_MS + laterMs).toISOString(),
    setup,
    setupSignature: sha256(signatureText(setup)),
    algoVersion: versionOf(setup),
    seed,
    listId: BUNDLED_LIST_ID,
    owner: null,
    heardBefore: false,
  };
}
