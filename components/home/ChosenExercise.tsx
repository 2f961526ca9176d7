import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { exerciseName } from '@/components/exercises/exerciseName';
import { chosenExercise, isCustom } from '@/core/exercises';
import { useStack } from '@/hooks/routes';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout } from '@/theme/look';

import { LinkText } from './LinkText';
import { PileupArt } from './PileupArt';

/** What Start will play. It opens the list of exercises, unless that is beside it. */
export function ChosenExercise({ callers }: { callers: number }): ReactElement {
  const stack = useStack();
  const exercise = chosenExercise(useSettings((state) => state.settings));
  const wide = useWide();
  const content = (
    <>
      <View style={layout.tight}>
        <View style={layout.spread}>
          <Words as="label" tone="secondary">
            {t('exercises.chosen')}
          </Words>
          {!wide && <LinkText>{t('exercises.choose')}</LinkText>}
        </View>
        <Words as="title">{exerciseName(exercise)}</Words>
        <Words as="small" tone="secondary">
          {exercise.id
            ? t(`exercises.of.${exercise.id}.suits`)
            : t(
                isCustom(exercise)
                  ? 'exercises.customSuits'
                  : 'exercises.savedSuits',
              )}
        </Words>
      </View>
      <PileupArt callers={callers} />
    </>
  );
  if (wide) return <Card>{content}</Card>;
  return (
    <Tap
      onPress={() => stack.navigate('Exercises')}
      style={cardStyles.card}
      testID="choose-exercise"
    >
      {content}
    </Tap>
  );
}
