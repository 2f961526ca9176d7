import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Confirm } from '@/components/common/Confirm';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { choosing, stepsIn } from '@/core/courses/courses';
import {
  builtIn,
  chosenExercise,
  customChanges,
  isCustom,
  type Exercise,
} from '@/core/exercises';
import { COURSE_NAMES } from '@/core/settings';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

import { exerciseName } from './exerciseName';
import { ExerciseRow } from './ExerciseRow';
import { SaveExercise } from './SaveExercise';

/** Every exercise, by purpose. The operator's own come last, so that no row ever moves. */
export function ExerciseList({
  onChosen,
}: {
  onChosen?: () => void;
}): ReactElement {
  const { settings, change } = useSettings();
  const listName = useListName(settings);
  const [saving, setSaving] = useState(false);
  const [doomed, setDoomed] = useState<string>();
  const chosen = chosenExercise(settings);
  const changes = customChanges(settings);
  const own: Exercise[] = [
    ...settings.savedExercises,
    ...(changes ? [{ changes }] : []),
  ];

  function row(exercise: Exercise): ReactElement {
    const { id, name } = exercise;
    return (
      <ExerciseRow
        key={exerciseName(exercise)}
        exercise={exercise}
        chosen={id === chosen.id && name === chosen.name}
        onPress={() => {
          change(choosing(exercise, settings));
          onChosen?.();
        }}
      >
        {name !== undefined && (
          <RoundButton
            icon="trash-outline"
            label={t('exercises.delete', { name })}
            onPress={() => setDoomed(name)}
          />
        )}
      </ExerciseRow>
    );
  }

  return (
    <>
      {listName !== undefined && (
        <Words as="small" tone="secondary">
          {t('exercises.keepsList', { name: listName })}
        </Words>
      )}
      <View
        role="radiogroup"
        aria-label={t('exercises.title')}
        style={layout.stack}
      >
        {[...COURSE_NAMES, 'own' as const].map((group) => (
          <View key={group} style={layout.tight}>
            <SectionLabel>{t(`exercises.group.${group}`)}</SectionLabel>
            {(group === 'own'
              ? [builtIn('ladder'), ...own]
              : stepsIn(group).map(({ id }) => builtIn(id))
            ).map(row)}
          </View>
        ))}
      </View>
      {isCustom(chosen) ? (
        <Pill
          label={t('exercises.save')}
          icon="add"
          onPress={() => setSaving(true)}
        />
      ) : (
        <Words as="small" tone="muted">
          {t('exercises.ownHint')}
        </Words>
      )}
      {saving && <SaveExercise onClose={() => setSaving(false)} />}
      {doomed !== undefined && (
        <Confirm
          title={t('exercises.deleteTitle', { name: doomed })}
          body={t('exercises.deleteBody')}
          onConfirm={() =>
            change({
              savedExercises: settings.savedExercises.filter(
                ({ name }) => name !== doomed,
              ),
            })
          }
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}
