import type { ReactElement } from 'react';

import { DrawnLater } from '@/components/common/DrawnLater';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { exerciseName } from '@/components/exercises/exerciseName';
import { SaveSetupButton } from '@/components/exercises/SaveSetup';
import { ImpairmentSettings } from '@/components/settings/ImpairmentSettings';
import { ListeningSettings } from '@/components/settings/ListeningSettings';
import { MoreSettings } from '@/components/settings/MoreSettings';
import { PileupSettings } from '@/components/settings/PileupSettings';
import { PublishSettings } from '@/components/settings/PublishSettings';
import { Listen, type SamplePlayer } from '@/components/settings/Samples';
import { SettingsNotice } from '@/components/storage/SettingsNotice';
import { chosenExercise } from '@/core/exercises';
import { usePlayer } from '@/hooks/usePlayer';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

/** The standard run's controls come first, and the options are folded away. */
export function SettingsTab(): ReactElement {
  const player: SamplePlayer = usePlayer();
  // A failed save must be seen wherever the page has been scrolled to.
  const unsaved = useSettings(({ fault }) => fault === 'unsaved');
  const exercise = useSettings(({ settings }) =>
    exerciseName(chosenExercise(settings)),
  );
  return (
    <Page
      tab
      label={exercise}
      title={t('settings.title')}
      footer={
        <>
          {unsaved && <SettingsNotice />}
          <Listen player={player}>
            <SaveSetupButton />
          </Listen>
        </>
      }
    >
      <Scroll
        aside={
          <>
            {!unsaved && <SettingsNotice />}
            <PileupSettings />
            <DrawnLater>
              <ListeningSettings player={player} />
            </DrawnLater>
          </>
        }
      >
        <DrawnLater>
          <ImpairmentSettings />
          <PublishSettings />
          <MoreSettings />
        </DrawnLater>
      </Scroll>
    </Page>
  );
}
