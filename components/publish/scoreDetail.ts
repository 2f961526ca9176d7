import type { Score } from '@/core/api/scores';
import { t } from '@/i18n';
import { dotted, lengthText, setupDetail } from '@/i18n/format';

/** What a score was made with, as far as the server knows it. */
export function scoreDetail(score: Score, tapeTitle?: string): string[] {
  const { callers, baseWpm, runLengthSec, setup } = score;
  if (tapeTitle) return [tapeTitle];
  const basics = dotted(
    t('common.callers', { count: callers }),
    t('common.wpm', { wpm: baseWpm }),
    runLengthSec !== null && lengthText(runLengthSec),
  );
  return setup ? [basics, setupDetail(setup)] : [basics];
}
