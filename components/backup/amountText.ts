import { t } from '@/i18n';

/** Runs and call lists by number, such as "12 runs and 1 call list". */
export function amountText(runs: number, lists: number): string {
  const runsText = t('common.runs', { count: runs });
  return lists === 0
    ? runsText
    : t('backup.runsAndLists', { runs: runsText, count: lists });
}
