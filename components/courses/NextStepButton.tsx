import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import type { PillProps } from '@/components/common/Pill';
import { StartButton } from '@/components/common/StartButton';
import { useSetupName } from '@/components/exercises/useSetupName';
import type { NextStep } from '@/core/courses/nextStep';
import { switchingTo } from '@/core/exercises';
import { speedOf } from '@/core/speed';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

const ICONS: Record<NextStep['move'], IconName> = {
  onward: 'play',
  faster: 'trending-up',
  again: 'play',
  drill: 'barbell-outline',
  slower: 'trending-down',
  easier: 'play',
};

interface Props extends Omit<PillProps, 'label' | 'onPress'> {
  next: NextStep;
}

/** Starts the next step and, unless it is a drill, puts it on Home. */
export function NextStepButton({
  next: { move, plan },
  ...pill
}: Props): ReactElement {
  const name = useSetupName(plan.setup);
  function putOnHome(): void {
    const { settings, change } = useSettings.getState();
    if (move !== 'drill') change(switchingTo(plan.setup, settings));
  }
  return (
    <StartButton
      plan={plan}
      label={t(`courses.move.${move}`, { name, wpm: speedOf(plan.setup) })}
      icon={ICONS[move]}
      onStarted={putOnHome}
      large={false}
      {...pill}
    />
  );
}
