import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Words } from '@/components/common/Words';
import { filterFor } from '@/core/api/scores';
import type { Run } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { usePending } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';
import { layout } from '@/theme/look';

import { publishState } from './publishState';

/** Where a complete, saved run stands with the leaderboard, and what next. */
export function PublishCard({ run }: { run: Run }): ReactElement | null {
  const stack = useStack();
  const profile = useAccount((state) => state.profile);
  const online = usePublishing((state) => state.online);
  const pending = usePending(run).data;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => usePublishing.getState().publish(run),
  });
  if (pending === undefined) return null;

  const { text, action, wrong } = publishState({
    run,
    pending,
    profile,
    online,
  });
  const actions = {
    publish: { label: t('publish.publish'), onPress: mutate },
    retry: { label: t('common.retry'), onPress: mutate },
    account: {
      label: t('publish.account'),
      onPress: () => stack.navigate('Account'),
    },
    leaderboard: {
      label: t('publish.leaderboard'),
      onPress: () => stack.navigate('Leaderboard', filterFor(run.setup)),
    },
  };
  return (
    <Card testID="publish-state">
      <View style={layout.row} role="status">
        <Icon
          name={wrong ? 'warning-outline' : 'podium-outline'}
          tone={wrong ? 'warning' : 'action'}
        />
        <Words as="small" style={layout.fill}>
          {text}
        </Words>
      </View>
      {error && <Notice text={problemText(error)} />}
      {action && <Pill {...actions[action]} disabled={isPending} />}
    </Card>
  );
}
