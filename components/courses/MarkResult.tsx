import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Ring } from '@/components/common/Ring';
import { Words } from '@/components/common/Words';
import { FadingOut } from '@/components/run/Motion';
import { stepOf } from '@/core/courses/courses';
import { stepAhead } from '@/core/courses/passes';
import { builtIn } from '@/core/exercises';
import { goodCount } from '@/core/progress/digest';
import type { Run } from '@/core/run';
import { speedOf } from '@/core/speed';
import { useCramped } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { useHistory } from '@/store/useHistory';
import { corner, halo, layout, space, tint } from '@/theme/look';

import { Badge } from './Badge';
import { iconOf } from './exerciseIcons';
import { markText } from './markText';
import { useCourseRecord } from './useCourseRecord';

const BADGE_SIZE = 48;
const FLASH_MS = 1400;

/** Whether a run of a step reached its mark. A run that was cut short is not judged. */
export function MarkResult({ run }: { run: Run }): ReactElement | null {
  const { counts } = useCourseRecord();
  const cramped = useCramped();
  const kept = useHistory(({ unsaved }) =>
    unsaved.every(({ id }) => id !== run.id),
  );
  const step = stepOf(run.setup);
  if (!step || !run.complete) return null;

  const good = goodCount(run);
  const reached = good >= step.mark;
  const slower = speedOf(run.setup) < step.wpm;
  const passed = reached && !slower && kept;
  const finished =
    passed && !stepAhead(step.course, { ...counts, [step.id]: good });
  const title = passed
    ? t(finished ? 'courses.coursePassed' : 'courses.stepPassed')
    : t('courses.reached');
  const detail = [
    reached && markText('made', step, good),
    slower && t('courses.practice', { wpm: step.wpm }),
  ].filter(Boolean);
  return (
    <Card
      style={[
        layout.row,
        styles.card,
        reached && cardStyles.gold,
        passed && [styles.passed, halo.gold],
      ]}
      testID="review-mark"
    >
      {passed && <FadingOut ms={FLASH_MS} style={styles.flash} />}
      {!cramped && (
        <Badge
          icon={passed ? 'checkmark' : iconOf(builtIn(step.id))}
          size={BADGE_SIZE}
          passed={passed}
          lit={passed}
        >
          <Ring size={BADGE_SIZE} share={good / step.mark} gold />
        </Badge>
      )}
      <View accessible style={layout.fill}>
        <Words as="heading" tone={reached ? 'gold' : 'text'}>
          {reached ? title : markText('short', step, good)}
        </Words>
        {detail.length > 0 && (
          <Words as="small" tone="secondary">
            {detail.join(' ')}
          </Words>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space(2), gap: space(3) },
  passed: { backgroundColor: tint.goldWash },
  flash: {
    ...StyleSheet.absoluteFill,
    borderRadius: corner.card,
    backgroundColor: tint.goldEdge,
  },
});
