import type { ReactElement } from 'react';

import { NextStepButton } from '@/components/courses/NextStepButton';
import { useCourseRecord } from '@/components/courses/useCourseRecord';
import { nextStep } from '@/core/courses/nextStep';
import type { RunSettings } from '@/core/settings';

/** The next step, unless it is what Start plays. */
export function HomeNextStep({
  setup,
}: {
  setup: RunSettings;
}): ReactElement | null {
  const next = nextStep(setup, useCourseRecord());
  if (next.move === 'again') return null;
  return <NextStepButton next={next} testID="next-step" />;
}
