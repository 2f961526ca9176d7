import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Ring } from '@/components/common/Ring';
import { Tap, type TapProps } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { Badge } from '@/components/courses/Badge';
import { iconOf } from '@/components/courses/exerciseIcons';
import { markText } from '@/components/courses/markText';
import { stepsIn, type CourseStep } from '@/core/courses/courses';
import { isPassed, type BestCounts } from '@/core/courses/passes';
import { setupOfExercise, type Exercise } from '@/core/exercises';
import { useListName } from '@/hooks/useOwnLists';
import { useCramped } from '@/hooks/useWidth';
import { t } from '@/i18n';
import {
  dotted,
  kindName,
  listeningText,
  setupDetail,
  setupTitle,
} from '@/i18n/format';
import { corner, layout, space, tint } from '@/theme/look';

import { exerciseName } from './exerciseName';

const BADGE_SIZE = 52;

interface Props extends Omit<TapProps, 'children'> {
  exercise: Exercise;
  chosen: boolean;
  /** The step that it is, and whether that is its course's next. */
  step?: CourseStep;
  isNext: boolean;
  counts: BestCounts;
  ref?: Ref<View>;
  /** Stands at the row's end. */
  children?: ReactNode;
}

/** One exercise of the list. A step is joined to its neighbours by its course's path. */
export function ExerciseRow({
  exercise,
  chosen,
  step,
  isNext,
  counts,
  children,
  ...tap
}: Props): ReactElement {
  const cramped = useCramped();
  const setup = setupOfExercise(exercise);
  const listName = useListName(setup);
  const passed = !!step && isPassed(step, counts);
  /** Half of the path that leaves this step, or the one before. It is gold from a passed step. */
  function pathFrom(offset: 0 | -1): ReactElement {
    const from = step && stepsIn(step.course).slice(0, -1)[step.index + offset];
    const look = from && (isPassed(from, counts) ? 'walked' : 'ahead');
    return <View style={[styles.line, look && styles[look]]} />;
  }
  const about = exercise.id
    ? t(`exercises.of.${exercise.id}.suits`)
    : dotted(
        kindName(setup),
        setupDetail(setup, listName),
        listeningText(setup),
      );
  return (
    <View style={layout.row}>
      <Tap role="radio" aria-checked={chosen} style={styles.row} {...tap}>
        {!cramped && (
          <View style={layout.centre}>
            {pathFrom(-1)}
            <Badge
              icon={iconOf(exercise)}
              size={BADGE_SIZE}
              passed={passed}
              lit={step ? isNext : chosen}
            >
              <Ring
                size={BADGE_SIZE}
                share={step ? (counts[step.id] ?? 0) / step.mark : 0}
                gold
              />
            </Badge>
            {pathFrom(0)}
          </View>
        )}
        <View
          style={[
            styles.card,
            passed && styles.passed,
            chosen && styles.chosen,
          ]}
        >
          <View style={layout.spread}>
            <Words
              as="strong"
              tone={passed || isNext || chosen ? 'text' : 'secondary'}
            >
              {exerciseName(exercise)}
            </Words>
            {passed && (
              <View style={[layout.row, layout.tight]}>
                <Icon name="checkmark-circle" tone="gold" size={16} />
                <Words as="label" tone="gold">
                  {t('courses.passed')}
                </Words>
              </View>
            )}
            {isNext && (
              <Words as="label" tone="action">
                {t('courses.next')}
              </Words>
            )}
          </View>
          <Words as="small" tone={isNext ? 'text' : 'muted'}>
            {step ? markText('goal', step) : about}
          </Words>
          <Words as="caption" tone="muted">
            {step
              ? dotted(
                  t('common.wpm', { wpm: step.wpm }),
                  t('common.callers', { count: setup.callers }),
                  kindName(setup),
                )
              : setupTitle(setup)}
          </Words>
        </View>
      </Tap>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: space(3),
    borderRadius: corner.card,
  },
  line: { flex: 1, width: 4 },
  ahead: { backgroundColor: tint.track },
  walked: { backgroundColor: tint.deepGold },
  card: {
    flex: 1,
    gap: 2,
    marginVertical: space(1),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderWidth: 2,
    borderColor: tint.hairline,
    borderRadius: corner.card,
    backgroundColor: tint.card,
  },
  passed: { borderColor: tint.goldEdge },
  chosen: { borderColor: tint.action, backgroundColor: tint.actionWash },
});
