import { DrawerActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { CurrentBest } from '@/components/home/CurrentBest';
import { ModeCard } from '@/components/home/ModeCard';
import { SetupCard } from '@/components/home/SetupCard';
import { StartRun } from '@/components/home/StartRun';
import { HomeProgress } from '@/components/progress/HomeProgress';
import { QueueNotice } from '@/components/publish/QueueNotice';
import { StorageNotices } from '@/components/storage/StorageNotices';
import { TapeChooser } from '@/components/tape/TapeChooser';
import { runSettingsOf } from '@/core/kinds';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

/** The next run at a glance, and one tap to start it. */
export function HomeScreen(): ReactElement {
  const stack = useStack();
  const setup = runSettingsOf(useSettings((state) => state.settings));
  // A tape starts from its own screen, once one has been chosen.
  const [tape, showTapes] = useState(false);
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
      footer={!tape && <StartRun setup={setup} />}
    >
      <Scroll>
        <StorageNotices />
        <QueueNotice />
        <ModeCard tapesShown={tape} showTapes={showTapes} />
        {tape ? <TapeChooser /> : <CurrentBest setup={setup} />}
        {!tape && <HomeProgress setup={setup} />}
        <SetupCard setup={setup} />
      </Scroll>
    </Page>
  );
}
