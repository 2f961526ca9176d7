import { DrawerActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { CourseCard } from '@/components/courses/CourseCard';
import { NewcomerCard } from '@/components/courses/NewcomerCard';
import { ChosenExercise } from '@/components/home/ChosenExercise';
import { HomeNextStep } from '@/components/home/HomeNextStep';
import { SetupCard } from '@/components/home/SetupCard';
import { StartRun } from '@/components/home/StartRun';
import { ErasedNotice } from '@/components/storage/ErasedNotice';
import { SavingNotice } from '@/components/storage/SavingNotice';
import { SettingsNotice } from '@/components/storage/SettingsNotice';
import { TapesLink } from '@/components/tape/TapesLink';
import { stepOf } from '@/core/courses/courses';
import { runSettingsOf } from '@/core/kinds';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { useCramped, useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

import { AwaitingScreens, useLaterScreens } from '../later';

/** The chosen exercise at a glance, and one tap to start it. */
export function HomeScreen(): ReactElement {
  const stack = useStack();
  const wide = useWide();
  const cramped = useCramped();
  const bestIsRead = useBestIsRead();
  const later = useLaterScreens();
  const [helping, setHelping] = useState(false);
  const settings = useSettings((state) => state.settings);
  const setup = runSettingsOf(settings);
  const offCourse = stepOf(setup)?.course !== settings.course;
  // It is known only later. Above Start it moves nothing, but a zoomed page has no room there.
  const next = <HomeNextStep setup={setup} />;
  return (
    <Page
      tab
      // A wide window has the app's name in its rail.
      label={wide ? undefined : t('home.label')}
      title={t(wide ? 'home.tab' : 'home.title')}
      left={
        !wide && (
          <RoundButton
            icon="menu"
            label={t('home.menu')}
            onPress={() => stack.dispatch(DrawerActions.openDrawer())}
            filled
          />
        )
      }
      right={
        <RoundButton
          icon="help"
          label={t('home.help')}
          onPress={() => setHelping(true)}
        />
      }
      footer={
        <>
          {!cramped && next}
          <StartRun setup={setup} />
        </>
      }
    >
      <View style={layout.columns}>
        {wide && (
          <View style={layout.fill}>
            {later ? <later.ExerciseList /> : <AwaitingScreens />}
          </View>
        )}
        <View style={layout.fill}>
          <Scroll>
            <ErasedNotice />
            {bestIsRead && <SavingNotice />}
            <SettingsNotice />
            {later && <later.QueueNotice />}
            {settings.course === null && <NewcomerCard />}
            {cramped && next}
            <ChosenExercise setup={setup} />
            <SetupCard setup={setup} />
            {offCourse && !wide && <CourseCard />}
            <TapesLink />
            {/* It comes last, because it appears only once it has been read. */}
            {later && <later.CopySpeedLink />}
          </Scroll>
        </View>
      </View>
      {helping && later && (
        <later.ExerciseHelp onClose={() => setHelping(false)} />
      )}
    </Page>
  );
}
