import { useTapeTitles } from '@/components/tape/useTapeTitles';
import { exerciseOf } from '@/core/exercises';
import type { FullSetup } from '@/core/settings';
import { t } from '@/i18n';
import { dotted, kindName } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { exerciseName } from './exerciseName';

/** What the operator knows a setup's runs as: their tape, or their exercise and its kind. */
export function useSetupName(setup: FullSetup): string {
  const tapeTitleOf = useTapeTitles();
  const saved = useSettings(({ settings }) => settings.savedExercises);
  const exercise = exerciseOf(setup, saved);
  const kind = kindName(setup);
  if (!exercise) return tapeTitleOf(setup) ?? (kind || t('exercises.custom'));
  const name = exerciseName(exercise);
  return dotted(name, kind !== name && kind);
}
