import { useState, type ReactElement } from 'react';

import { SectionLabel } from '@/components/common/SectionLabel';
import { StationSheet } from '@/components/onAir/StationSheet';
import { typedStation } from '@/core/onAir/ownStation';
import { useStack } from '@/hooks/routes';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { dotted, kindName, optionsText } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { MoreCard, Fold } from './MoreCard';
import { ListeningOptions } from './ListeningSettings';
import { PracticeOptions } from './PracticeOptions';

function PracticeFold(): ReactElement {
  const settings = useSettings((state) => state.settings);
  const changed = dotted(
    kindName(settings),
    optionsText(settings, useListName(settings)),
  );
  return (
    <Fold
      name={t('settings.practiceOptions')}
      hint={changed || t('settings.practiceOptionsHint')}
    >
      <PracticeOptions />
    </Fold>
  );
}

function StationCard(): ReactElement {
  const given = useSettings(({ settings }) =>
    dotted(...Object.values(typedStation(settings))),
  );
  const [open, setOpen] = useState(false);
  return (
    <>
      <MoreCard
        name={t('settings.station.title')}
        hint={given || t('settings.station.hint')}
        onPress={() => setOpen(true)}
      />
      {open && <StationSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** All that the standard run does without. */
export function MoreSettings(): ReactElement {
  const stack = useStack();
  return (
    <>
      <SectionLabel>{t('settings.more')}</SectionLabel>
      <PracticeFold />
      <Fold
        name={t('settings.listeningOptions')}
        hint={t('settings.listeningOptionsHint')}
      >
        <ListeningOptions />
      </Fold>
      <StationCard />
      <MoreCard
        name={t('lists.title')}
        hint={t('settings.listsHint')}
        onPress={() => stack.navigate('CallLists')}
      />
      <MoreCard
        name={t('settings.backup')}
        hint={t('settings.backupHint')}
        onPress={() => stack.navigate('Backup')}
      />
    </>
  );
}
