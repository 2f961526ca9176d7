import { freeName } from '@/core/names';
import { SAVED_EXERCISES, type Changes, type Settings } from '@/core/settings';

const textOf = (changes: Changes): string =>
  JSON.stringify(changes, Object.keys(changes).sort());

/**
 * A backup's settings, with all the saved exercises of this device too. One that
 * is here already is not added, and one whose name is taken gets a number.
 */
export function keepingSaved(
  imported: Partial<Settings>,
  own: Settings,
): Partial<Settings> {
  const savedExercises = [...own.savedExercises];
  const kept = new Set(savedExercises.map(({ changes }) => textOf(changes)));
  for (const { name: wanted, changes } of imported.savedExercises ?? []) {
    if (kept.has(textOf(changes))) continue;
    const name = freeName(wanted, savedExercises, SAVED_EXERCISES.nameLength);
    savedExercises.push({ name, changes });
  }
  return { ...imported, savedExercises, course: imported.course ?? own.course };
}
