import { t } from '@/i18n';

/** Runs and call lists by number, such as "12 runs and 1 call list". */
export function amountText(runs: number, lists: number): string {
  const runsText = t('common.runs', { count: runs });
  if (lists === 0) return runsText;
  const listsText = t('backup.lists', { count: lists });
  return runs === 0 ? listsText : t('backup.both', { runsText, listsText });
}
