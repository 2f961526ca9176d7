import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { exerciseName } from '@/components/exercises/exerciseName';
import { LinkText } from '@/components/home/LinkText';
import { stepsIn } from '@/core/courses/courses';
import { isPassed, stepAhead } from '@/core/courses/passes';
import { builtIn } from '@/core/exercises';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import { layout } from '@/theme/look';

import { CourseStrip } from './CourseStrip';
import { useCourseRecord } from './useCourseRecord';

/** How far the operator has come in their course, if they have one. It opens the course. */
export function CourseCard(): ReactElement | null {
  const stack = useStack();
  const { course, counts } = useCourseRecord();
  if (!course) return null;
  const steps = stepsIn(course);
  const passed = steps.filter((step) => isPassed(step, counts));
  const ahead = stepAhead(course, counts);
  return (
    <Tap
      onPress={() => stack.navigate('Exercises', { course })}
      style={[cardStyles.card, !ahead && cardStyles.gold]}
      testID="course-card"
    >
      <View style={layout.spread}>
        <Words as="label" tone="secondary">
          {t('courses.yours')}
        </Words>
        <LinkText>{t(`courses.of.${course}.name`)}</LinkText>
      </View>
      <CourseStrip course={course} counts={counts} lit={ahead} />
      <Words as="small" tone={ahead ? 'secondary' : 'gold'}>
        {dotted(
          t('courses.passedSteps', {
            passed: passed.length,
            all: steps.length,
          }),
          !!ahead &&
            t('courses.move.onward', { name: exerciseName(builtIn(ahead.id)) }),
        )}
      </Words>
    </Tap>
  );
}
