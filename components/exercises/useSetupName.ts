import { useTapeTitles } from '@/components/tape/useTapeTitles';
import { exerciseOf, type Exercise } from '@/core/exercises';
import { isDrill } from '@/core/kinds/drill';
import type { FullSetup } from '@/core/settings';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { kindName, optionsText, setupDetail } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { exerciseName } from './exerciseName';

function useExerciseOf(setup: FullSetup): Exercise | undefined {
  const saved = useSettings(({ settings }) => settings.savedExercises);
  return exerciseOf(setup, saved);
}

/** What the operator knows a setup's runs as: their exercise, their tape, or else their kind. */
export function useSetupName(setup: FullSetup): string {
  const tapeTitleOf = useTapeTitles();
  const exercise = useExerciseOf(setup);
  if (exercise) return exerciseName(exercise);
  return tapeTitleOf(setup) ?? (kindName(setup) || t('exercises.custom'));
}

/** What that name leaves unsaid. An exercise's name says all but an own call list, and a drill only borrows its conditions. */
export function useSetupDetail(setup: FullSetup): string {
  const listName = useListName(setup);
  const named = !!useExerciseOf(setup) || setup.tape !== null || isDrill(setup);
  return named
    ? optionsText({ callSource: setup.callSource }, listName)
    : setupDetail(setup, listName);
}
