import type { Verdict } from '@/core/pileup/pileup';
import type { RunSettings } from '@/core/settings';
import { t } from '@/i18n';

/** What an entry came to. A copy on a tape is counted, and earns no points. */
export function verdictText(verdict: Verdict, { mode }: RunSettings): string {
  if (verdict.kind !== 'copied') return t(`run.${verdict.kind}`);
  return mode === 'tape'
    ? t('run.copied')
    : t('run.points', { points: verdict.points });
}

/** The same for a phone's screen reader, briefly, since speech covers callers. */
export const verdictSpoken = (verdict: Verdict, setup: RunSettings): string =>
  verdict.kind === 'copied' && setup.mode !== 'tape'
    ? t('run.pointsSpoken', { points: verdict.points })
    : verdictText(verdict, setup);
