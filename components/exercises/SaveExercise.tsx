import { useState, type ReactElement } from 'react';

import { Field } from '@/components/common/Field';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { Sheet } from '@/components/common/Sheet';
import { BUILT_IN, savingAs, type Exercise } from '@/core/exercises';
import { SAVED_EXERCISES } from '@/core/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

import { exerciseName } from './exerciseName';

function problemWith(name: string, saved: Exercise[]): string | undefined {
  if (saved.length >= SAVED_EXERCISES.most)
    return t('exercises.tooMany', { count: SAVED_EXERCISES.most });
  if (name === '') return t('exercises.nameNeeded');
  const taken = [...saved, ...BUILT_IN, { changes: {} }].some(
    (exercise) => exerciseName(exercise).toLowerCase() === name.toLowerCase(),
  );
  return taken ? t('exercises.nameTaken') : undefined;
}

/** Asks for a name, and saves the setup in force under it. */
export function SaveExercise({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function save(): void {
    const { settings, change } = useSettings.getState();
    const name = typed.trim();
    const problem = problemWith(name, settings.savedExercises);
    if (problem) return setError(problem);
    change(savingAs(name, settings));
    onClose();
  }

  return (
    <Sheet title={t('exercises.save')} onClose={onClose}>
      <Field
        label={t('exercises.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={error}
        maxLength={SAVED_EXERCISES.nameLength}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <PillRow>
        <Pill label={t('common.cancel')} onPress={onClose} />
        <Pill label={t('exercises.saveIt')} onPress={save} filled />
      </PillRow>
    </Sheet>
  );
}
