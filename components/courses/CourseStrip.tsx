import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepsIn, type CourseStep } from '@/core/courses/courses';
import { isPassed, type BestCounts } from '@/core/courses/passes';
import { builtIn } from '@/core/exercises';
import type { CourseName } from '@/core/settings';
import { useCramped } from '@/hooks/useWidth';
import { tint } from '@/theme/look';

import { Badge } from './Badge';
import { iconOf } from './exerciseIcons';

const SIZE = { lit: 40, other: 26 };

interface Props {
  course: CourseName;
  counts: BestCounts;
  lit?: CourseStep;
}

/** A whole course in one line. Words beside it say the same, so a zoomed page drops it. */
export function CourseStrip({
  course,
  counts,
  lit,
}: Props): ReactElement | null {
  const steps = stepsIn(course);
  if (useCramped()) return null;
  return (
    <View style={styles.strip} aria-hidden>
      {steps.map((step) => {
        const passed = isPassed(step, counts);
        return (
          <Fragment key={step.id}>
            <Badge
              icon={iconOf(builtIn(step.id))}
              size={step === lit ? SIZE.lit : SIZE.other}
              passed={passed}
              lit={step === lit}
            />
            {step !== steps.at(-1) && (
              <View style={[styles.link, passed && styles.passed]} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', height: SIZE.lit },
  link: { flex: 1, height: 3, backgroundColor: tint.track },
  passed: { backgroundColor: tint.deepGold },
});
