import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Words } from '@/components/common/Words';
import { useChosenCalls } from '@/hooks/useChosenCalls';
import { t } from '@/i18n';
import { callsText, countText } from '@/i18n/format';
import type { AddedList } from '@/services/lists/ownLists';

/** What is said of the next run comes from the calls that Start would use now. */
function savedText(
  { id, name, count, wasKept }: AddedList,
  { list, count: passing = 0, problem = '' }: ReturnType<typeof useChosenCalls>,
): string {
  const saved = t(wasKept ? 'lists.wasKept' : 'lists.isSaved', { name });
  if (list?.id !== id) return t('lists.nextRun.other', { saved, problem });
  return t(passing < count ? 'lists.nextRun.some' : 'lists.nextRun.all', {
    saved,
    passing: countText(passing),
    calls: callsText(count),
  });
}

/** Says what has just happened: a sentence, or that a list was saved. */
export function ListNews({ news }: { news: string | AddedList }): ReactElement {
  const chosen = useChosenCalls();
  const text = typeof news === 'string' ? news : savedText(news, chosen);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Words as="small" role="alert" centred>
      {text}
    </Words>
  );
}
