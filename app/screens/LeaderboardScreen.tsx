import type { ReactElement } from 'react';

import { NoServer } from '@/components/common/NoServer';
import { Page } from '@/components/common/Page';
import { Rankings } from '@/components/leaderboard/Rankings';
import { filterFor } from '@/core/api/scores';
import { setupOf } from '@/core/settings';
import type { ScreenProps } from '@/hooks/routes';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useSettings } from '@/store/useSettings';

export function LeaderboardScreen({
  route,
  navigation,
}: ScreenProps<'Leaderboard'>): ReactElement {
  const settings = useSettings((state) => state.settings);
  return (
    <Page title={t('leaderboard.title')}>
      {hasServer ? (
        <Rankings
          link={route.params ?? filterFor(settings)}
          onChange={navigation.setParams}
          setup={setupOf(settings)}
        />
      ) : (
        <NoServer />
      )}
    </Page>
  );
}
