import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { onWebKeys } from '@/components/common/webProps';
import { Words } from '@/components/common/Words';
import { useCourseRecord } from '@/components/courses/useCourseRecord';
import { choosing, stepsIn } from '@/core/courses/courses';
import { stepAhead } from '@/core/courses/passes';
import {
  builtIn,
  chosenExercise,
  customChanges,
  type Exercise,
} from '@/core/exercises';
import type { CourseName, Settings } from '@/core/settings';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

import { DeleteSetup } from './DeleteSetup';
import { exerciseName } from './exerciseName';
import { ExerciseRow } from './ExerciseRow';
import { SaveSetupButton } from './SaveSetup';

export type GroupName = CourseName | 'saved';

function exercisesIn(group: GroupName, settings: Settings): Exercise[] {
  if (group !== 'saved')
    return [...stepsIn(group).map(({ id }) => builtIn(id)), builtIn('ladder')];
  const changes = customChanges(settings);
  return [...settings.savedExercises, ...(changes ? [{ changes }] : [])];
}

interface Props {
  group: GroupName;
  onChosen?: () => void;
}

/** A course's path, or the operator's own setups. Arrow keys move the choice. */
export function ExerciseGroup({ group, onChosen }: Props): ReactElement {
  const { settings, change } = useSettings();
  const { course, counts } = useCourseRecord();
  const listName = useListName(settings);
  const scroller = useRef<ScrollView>(null);
  const chosenRow = useRef<View>(null);

  const exercises = exercisesIn(group, settings);
  const chosen = chosenExercise(settings);
  const chosenAt = exercises.findIndex(
    ({ id, name }) => id === chosen.id && name === chosen.name,
  );
  const steps = group === 'saved' ? [] : stepsIn(group);
  const next = group === 'saved' ? undefined : stepAhead(group, counts);

  const [opensAt] = useState(chosenAt);
  const [focusFollows, setFocusFollows] = useState(onChosen !== undefined);
  useEffect(() => {
    if (focusFollows) chosenRow.current?.focus();
  }, [focusFollows, chosenAt]);

  const { height } = useWindowDimensions();
  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - height / 4;
    if (course || onChosen) scroller.current?.scrollTo({ y, animated: false });
  }

  function moveTo(index: number): void {
    const exercise = exercises[index];
    if (!exercise) return;
    change(choosing(exercise, settings));
    setFocusFollows(true);
  }

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={[layout.column, layout.content, layout.stack]}
    >
      <Words as="small" tone="secondary">
        {t(`courses.of.${group}.about`)}
        {listName !== undefined &&
          ` ${t('exercises.keepsList', { name: listName })}`}
      </Words>
      {group === 'saved' && <SaveSetupButton />}
      <View role="radiogroup" aria-label={t('exercises.title')}>
        {exercises.map((exercise, i) => (
          <View
            key={exerciseName(exercise)}
            onLayout={i === opensAt ? reveal : undefined}
            {...onWebKeys({
              ArrowUp: () => moveTo(i - 1),
              ArrowLeft: () => moveTo(i - 1),
              ArrowDown: () => moveTo(i + 1),
              ArrowRight: () => moveTo(i + 1),
            })}
          >
            {exercise.id === 'ladder' && (
              <SectionLabel>{t('courses.beside')}</SectionLabel>
            )}
            <ExerciseRow
              ref={i === chosenAt ? chosenRow : undefined}
              exercise={exercise}
              chosen={i === chosenAt}
              step={steps[i]}
              isNext={i === next?.index}
              counts={counts}
              tabIndex={i === Math.max(0, chosenAt) ? 0 : -1}
              onPress={() => {
                change(choosing(exercise, settings));
                onChosen?.();
              }}
            >
              {exercise.name !== undefined && (
                <DeleteSetup name={exercise.name} />
              )}
            </ExerciseRow>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
