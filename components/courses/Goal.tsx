import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import type { CourseStep } from '@/core/courses/courses';
import { isPassed, type BestCounts } from '@/core/courses/passes';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { markText } from './markText';

interface Props {
  step: CourseStep;
  counts: BestCounts;
  /** The speed at which it is about to be played. */
  wpm: number;
}

function standingText({ step, counts, wpm }: Props): string {
  if (isPassed(step, counts)) return t('courses.passed');
  if (wpm < step.wpm) return t('courses.countsAt', { wpm: step.wpm });
  const good = counts[step.id];
  return good ? t('courses.mostSoFar', { good }) : '';
}

/** A step's mark, and how the operator stands against it. */
export function Goal(props: Props): ReactElement {
  const passed = isPassed(props.step, props.counts);
  return (
    <View style={layout.spread} testID="home-mark">
      <View style={[layout.row, { flexShrink: 1 }]}>
        <Icon
          name={passed ? 'checkmark-circle' : 'flag'}
          tone="gold"
          size={18}
        />
        <Words as="strong" style={{ flexShrink: 1 }}>
          {markText('goal', props.step)}
        </Words>
      </View>
      <Words as="small" tone={passed ? 'gold' : 'secondary'}>
        {standingText(props)}
      </Words>
    </View>
  );
}
