import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CallList } from '@/core/calls/callList';
import { runSettingsOf } from '@/core/kinds';
import { openCallList } from '@/services/callLists';
import { afterPaint } from '@/services/device/afterPaint';
import { TOPICS } from '@/services/queryClient';
import { useSettings } from '@/store/useSettings';

import { useSetting } from './useSetting';

interface ChosenCalls {
  /** The next run's list and how many of its calls pass, once it is open. */
  list?: CallList;
  count?: number;
  /** Why the next run has no calls, in words for the operator. */
  problem?: string;
  retry(): Promise<unknown>;
}

/** Opens the calls that Settings has chosen, so that Start finds them ready. */
export function useChosenCalls(): ChosenCalls {
  const [callSource] = useSetting('callSource');
  const [longestCall] = useSetting('longestCall');
  const [noPortables] = useSetting('noPortables');
  const [manners] = useSetting('manners');
  // Only some kinds of run have an exchange.
  const exchange = useSettings(
    ({ settings }) => runSettingsOf(settings).exchange,
  );
  const choice = { callSource, longestCall, noPortables, manners, exchange };
  const {
    data: list,
    error,
    refetch: retry,
  } = useQuery({
    queryKey: [...TOPICS.calls, 'chosen', choice],
    queryFn: () => afterPaint().then(() => openCallList(choice)),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    gcTime: 0,
  });
  if (error) return { problem: error.message, retry };
  return { list, count: list?.count(choice), retry };
}
