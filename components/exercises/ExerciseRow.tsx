import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { Exercise } from '@/core/exercises';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { dotted, kindName, setupDetail, setupTitle } from '@/i18n/format';
import { corner, layout, space, tint } from '@/theme/look';

import { exerciseName } from './exerciseName';

interface Props {
  exercise: Exercise;
  chosen: boolean;
  onPress: () => void;
  /** Stands at the row's end. */
  children?: ReactNode;
}

/** An exercise's name, over whom it suits or, for the operator's own, what it is. */
export function ExerciseRow({
  exercise,
  chosen,
  onPress,
  children,
}: Props): ReactElement {
  const setup = { ...DEFAULT_RUN_SETTINGS, ...exercise.changes };
  const listName = useListName(setup);
  return (
    <View style={layout.row}>
      <Tap
        role="radio"
        aria-checked={chosen}
        onPress={onPress}
        style={[layout.fill, styles.row, chosen && styles.chosen]}
      >
        <Words as="strong" tone={chosen ? 'action' : 'text'}>
          {exerciseName(exercise)}
        </Words>
        <Words as="small" tone="secondary">
          {exercise.id
            ? t(`exercises.of.${exercise.id}.suits`)
            : dotted(
                kindName(setup),
                setupTitle(setup),
                setupDetail(setup, listName),
              )}
        </Words>
      </Tap>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderWidth: 1,
    borderColor: tint.hairline,
    borderRadius: corner.small,
    backgroundColor: tint.card,
  },
  chosen: { borderColor: tint.action, backgroundColor: tint.actionWash },
});
