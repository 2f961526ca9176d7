import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/components/common/MenuButton';
import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { ExerciseList } from '@/components/exercises/ExerciseList';
import { ChosenExercise } from '@/components/home/ChosenExercise';
import { SetupCard } from '@/components/home/SetupCard';
import { StartRun } from '@/components/home/StartRun';
import { HomeProgress } from '@/components/progress/HomeProgress';
import { QueueNotice } from '@/components/publish/QueueNotice';
import { StorageNotices } from '@/components/storage/StorageNotices';
import { TapesLink } from '@/components/tape/TapesLink';
import { runSettingsOf } from '@/core/kinds';
import { useStack } from '@/hooks/routes';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

/** The chosen exercise at a glance, and one tap to start it. */
export function HomeScreen(): ReactElement {
  const stack = useStack();
  const wide = useWide();
  const setup = runSettingsOf(useSettings((state) => state.settings));
  return (
    <Page
      tab
      label={t('home.label')}
      title={t('home.title')}
      left={<MenuButton />}
      right={
        <RoundButton
          icon="help"
          label={t('home.help')}
          onPress={() => stack.navigate('About')}
        />
      }
      footer={<StartRun setup={setup} />}
    >
      <View style={styles.columns}>
        {wide && (
          <View style={layout.fill}>
            <Scroll>
              <ExerciseList />
            </Scroll>
          </View>
        )}
        <View style={layout.fill}>
          <Scroll>
            <StorageNotices />
            <QueueNotice />
            <ChosenExercise callers={setup.callers} />
            <SetupCard setup={setup} />
            <TapesLink setup={setup} />
            {/* It comes last, because it appears only once it has been read. */}
            <HomeProgress setup={setup} />
          </Scroll>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
});
