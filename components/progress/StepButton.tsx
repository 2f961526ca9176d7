import type { ReactElement } from 'react';

import { StartButton } from '@/components/common/StartButton';
import type { NextStep } from '@/core/progress/nextStep';
import { t } from '@/i18n';

const ICONS = {
  drill: 'barbell-outline',
  faster: 'trending-up',
  slower: 'trending-down',
  ladder: 'stats-chart',
} as const;

export function StepButton({
  step: { kind, plan },
  testID,
}: {
  step: NextStep;
  testID: string;
}): ReactElement {
  return (
    <StartButton
      plan={plan}
      label={t(`progress.step.${kind}`, { wpm: plan.setup.baseWpm })}
      icon={ICONS[kind]}
      large={false}
      testID={testID}
    />
  );
}
