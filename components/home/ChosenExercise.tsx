import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { CourseStrip } from '@/components/courses/CourseStrip';
import { Goal } from '@/components/courses/Goal';
import { useCourseRecord } from '@/components/courses/useCourseRecord';
import { exerciseName } from '@/components/exercises/exerciseName';
import { stepOf, stepsIn } from '@/core/courses/courses';
import { chosenExercise, isCustom } from '@/core/exercises';
import type { RunSettings } from '@/core/settings';
import { speedOf } from '@/core/speed';
import { useStack } from '@/hooks/routes';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

import { LinkText } from './LinkText';

/** What Start will play. It opens the list of exercises, unless that is beside it. */
export function ChosenExercise({
  setup,
}: {
  setup: RunSettings;
}): ReactElement {
  const stack = useStack();
  const wide = useWide();
  const exercise = chosenExercise(useSettings((state) => state.settings));
  const { course, counts } = useCourseRecord();
  const step = stepOf(setup);
  const onCourse = step && course !== null;
  const content = (
    <>
      <View style={layout.tight}>
        <View style={layout.spread}>
          <Words as="label" tone="secondary">
            {onCourse
              ? t('courses.place', {
                  course: t(`courses.of.${step.course}.name`),
                  place: step.index + 1,
                  all: stepsIn(step.course).length,
                })
              : t('exercises.chosen')}
          </Words>
          {!wide && <LinkText>{t('exercises.choose')}</LinkText>}
        </View>
        <Words as="title" testID="home-exercise">
          {exerciseName(exercise)}
        </Words>
        <Words as="small" tone="secondary">
          {exercise.id
            ? t(`exercises.of.${exercise.id}.suits`)
            : t(`exercises.${isCustom(exercise) ? 'custom' : 'saved'}Suits`)}
        </Words>
      </View>
      {onCourse && !wide && (
        <CourseStrip course={step.course} counts={counts} lit={step} />
      )}
      {step && <Goal step={step} counts={counts} wpm={speedOf(setup)} />}
    </>
  );
  if (wide) return <Card>{content}</Card>;
  return (
    <Tap
      onPress={() => stack.navigate('Exercises')}
      style={cardStyles.card}
      testID="choose-exercise"
    >
      {content}
    </Tap>
  );
}
