import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { StartButton } from '@/components/common/StartButton';
import { CurrentBest } from '@/components/home/CurrentBest';
import { SetupCard } from '@/components/home/SetupCard';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { usePreferences } from '@/store/usePreferences';
import { useRecords } from '@/store/useRecords';

export function HomeScreen(): ReactElement {
  const stack = useStack();
  const settings = usePreferences((state) => state.settings);
  const count = useRecords(({ unsaved }) => unsaved.length);
  const retrySaving = useRecords((state) => state.retrySaving);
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
        {count > 0 && (
          <Notice text={t('home.unsaved', { count })} onAction={retrySaving} />
        )}
        <CurrentBest setup={settings} />
        <SetupCard settings={settings} />
      </Scroll>
    </Page>
  );
}
