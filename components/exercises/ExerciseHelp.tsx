import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Sheet } from '@/components/common/Sheet';
import { Words } from '@/components/common/Words';
import { markText } from '@/components/courses/markText';
import { Listen, type SamplePlayer } from '@/components/settings/Samples';
import { stepOf } from '@/core/courses/courses';
import { chosenExercise } from '@/core/exercises';
import { kindOf, runSettingsOf } from '@/core/kinds';
import type { RunSettings } from '@/core/settings';
import { usePlayer } from '@/hooks/usePlayer';
import { t } from '@/i18n';
import { isTouchDevice } from '@/services/device/touch';
import { useSettings } from '@/store/useSettings';
import { layout, space } from '@/theme/look';

import { exerciseName } from './exerciseName';

type Line = [icon: IconName, text: string];

function linesFor(setup: RunSettings): Line[] {
  const device = isTouchDevice() ? 'touch' : 'keys';
  const { twoWay, names } = kindOf(setup);
  const pick = setup.binaural ? 'bySide' : 'byPitch';
  const hear = t(`help.hear.${setup.callers === 1 ? 'one' : pick}`);
  const enter = t(`help.enter.${device}`);
  const step = stepOf(setup);
  const lines: (Line | false)[] = [
    ['headset', twoWay ? `${t('help.cq')} ${hear}` : hear],
    ['create', t(twoWay ? 'help.answer' : 'help.copy', { enter })],
    twoWay && ['swap-horizontal', t(`help.exchange.${setup.exchange}`)],
    twoWay && ['refresh', t(`help.askAgain.${device}`)],
    !twoWay && ['refresh', t('help.repeats', { count: setup.repeats ?? 0 })],
    names.includes('ladder') && ['trending-up', t('help.ladder')],
    !!step && [
      'flag',
      t('help.mark', { goal: markText('goal', step), wpm: step.wpm }),
    ],
  ];
  return lines.filter((line) => line !== false);
}

/** How the chosen exercise goes on this device, with a sample of its sound. */
export function ExerciseHelp({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const settings = useSettings((state) => state.settings);
  const player: SamplePlayer = usePlayer();
  return (
    <Sheet title={exerciseName(chosenExercise(settings))} onClose={onClose}>
      {linesFor(runSettingsOf(settings)).map(([icon, text]) => (
        <View key={icon} style={[layout.row, { gap: space(3) }]}>
          <Icon name={icon} tone={icon === 'flag' ? 'gold' : 'action'} />
          <Words style={layout.fill}>{text}</Words>
        </View>
      ))}
      <Listen player={player}>
        <Pill label={t('common.close')} onPress={onClose} />
      </Listen>
    </Sheet>
  );
}
