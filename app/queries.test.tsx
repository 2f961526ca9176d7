import './testing/phone';

import { expect, test } from '@jest/globals';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient, TOPICS } from '@/services/queryClient';
import { history } from '@/services/storage/device';

test('a change that comes during a screen’s first reading is read too', async () => {
  let finishFirst;
  const readings = [new Promise((resolve) => (finishFirst = resolve)), 'new'];
  const screen = new QueryObserver(queryClient, {
    queryKey: TOPICS.history,
    queryFn: () => readings.shift(),
  });
  const close = screen.subscribe(() => undefined);
  await history.deleteAll();
  finishFirst('old');
  await waitFor(() => expect(screen.getCurrentResult().data).toBe('new'));
  close();
});
