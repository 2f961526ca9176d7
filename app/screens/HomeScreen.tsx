import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { StartButton } from '@/components/common/StartButton';
import { CurrentBest } from '@/components/home/CurrentBest';
import { SetupCard } from '@/components/home/SetupCard';
import { HomeProgress } from '@/components/progress/HomeProgress';
import { QueueNotice } from '@/components/publish/QueueNotice';
import { StorageNotices } from '@/components/storage/StorageNotices';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

export function HomeScreen(): ReactElement {
  const stack = useStack();
  const settings = useSettings((state) => state.settings);
  return (
    <Page
      tab
      label={t('home.label')}
      title={t('home.title')}
      left={
        <RoundButton
          icon="menu"
          label={t('home.menu')}
          onPress={() => stack.dispatch(DrawerActions.openDrawer())}
          filled
        />
      }
      right={
        <RoundButton
          icon="help"
          label={t('home.help')}
          onPress={() => stack.navigate('About')}
        />
      }
      footer={
        <StartButton
          setup={settings}
          label={t('home.start')}
          icon="play"
          testID="start-run"
          filled
        />
      }
    >
      <Scroll>
        <StorageNotices />
        <QueueNotice />
        <CurrentBest setup={settings} />
        <SetupCard settings={settings} />
        <HomeProgress />
      </Scroll>
    </Page>
  );
}
