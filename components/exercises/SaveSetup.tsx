import { useState, type ReactElement } from 'react';

import { Choices } from '@/components/common/Choices';
import { Field } from '@/components/common/Field';
import { FormButtons } from '@/components/common/FormButtons';
import { Pill } from '@/components/common/Pill';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { BUILT_IN, savingAs, unchangedExercise } from '@/core/exercises';
import { SAVED_EXERCISES } from '@/core/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

import { exerciseName } from './exerciseName';

const isSameName = (a: string, b: string): boolean =>
  a.toLowerCase() === b.toLowerCase();

function problemWithNew(name: string, savedCount: number): string | undefined {
  if (name === '') return t('exercises.nameNeeded');
  if (savedCount >= SAVED_EXERCISES.most)
    return t('exercises.tooMany', { count: SAVED_EXERCISES.most });
  const taken = [...BUILT_IN, { changes: {} }].some((exercise) =>
    isSameName(exerciseName(exercise), name),
  );
  return taken ? t('exercises.nameTaken') : undefined;
}

/** Asks for a name, and saves the setup in force under it or over a setup that has it. */
function SaveSetup({ onClose }: { onClose: () => void }): ReactElement {
  const { settings, change } = useSettings();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const names = settings.savedExercises.map(({ name }) => name);
  const replaced = names.find((name) => isSameName(name, typed.trim()));

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  function save(): void {
    const name = replaced ?? typed.trim();
    const problem = !replaced && problemWithNew(name, names.length);
    if (problem) return setError(problem);
    change(savingAs(name, settings));
    onClose();
  }

  return (
    <Sheet title={t('exercises.saveTitle')} onClose={onClose}>
      <Field
        label={t('exercises.name')}
        value={typed}
        onChangeText={type}
        onSubmitEditing={save}
        hint={replaced && t('exercises.replaces', { name: replaced })}
        error={error}
        maxLength={SAVED_EXERCISES.nameLength}
        autoCapitalize="sentences"
        returnKeyType="done"
        autoFocus
      />
      <FormButtons
        label={t(replaced ? 'exercises.replace' : 'exercises.saveIt')}
        onPress={save}
        onCancel={onClose}
      />
      {names.length > 0 && (
        <>
          <SectionLabel>{t('exercises.saveOver')}</SectionLabel>
          <Choices
            name={t('exercises.saveOver')}
            options={names}
            value={replaced ?? ''}
            onChange={type}
            quiet
          />
        </>
      )}
    </Sheet>
  );
}

/** Offers to save the setup in force. It is disabled while an exercise has just that setup. */
export function SaveSetupButton(): ReactElement {
  const isSaved = useSettings(({ settings }) => !!unchangedExercise(settings));
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        label={t('exercises.save')}
        icon="bookmark-outline"
        onPress={() => setOpen(true)}
        disabled={isSaved}
        testID="save-setup"
      />
      {open && <SaveSetup onClose={() => setOpen(false)} />}
    </>
  );
}
