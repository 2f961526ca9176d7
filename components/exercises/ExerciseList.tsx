import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COURSE_ICONS } from '@/components/courses/exerciseIcons';
import { Tile } from '@/components/courses/Tile';
import { STEPS } from '@/core/courses/courses';
import { chosenExercise } from '@/core/exercises';
import { COURSE_NAMES, type CourseName, type Settings } from '@/core/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout, space } from '@/theme/look';

import { ExerciseGroup, type GroupName } from './ExerciseGroup';

const GROUP_NAMES = [...COURSE_NAMES, 'saved'] as const;

/** The group that lists the chosen exercise. Every course lists the Ladder. */
function groupOfChosen(settings: Settings): GroupName {
  const { id } = chosenExercise(settings);
  if (!id) return 'saved';
  const step = STEPS.find((each) => each.id === id);
  return step?.course ?? settings.course ?? 'callsigns';
}

interface Props {
  /** It opens at this course, or else at the chosen exercise. */
  course?: CourseName;
  /** Given this, the list is a screen of its own, and takes the keyboard's focus. */
  onChosen?: () => void;
}

/** Every exercise: a tab for each course, and one for the operator's own setups. */
export function ExerciseList({ course, onChosen }: Props): ReactElement {
  const ofChosen = useSettings(({ settings }) => groupOfChosen(settings));
  const [view, setView] = useState({ ofChosen, shown: course ?? ofChosen });
  if (view.ofChosen !== ofChosen) setView({ ofChosen, shown: ofChosen });
  return (
    <View style={layout.fill}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {GROUP_NAMES.map((name) => (
          <Tile
            key={name}
            role="tab"
            aria-selected={name === view.shown}
            icon={name === 'saved' ? 'bookmark' : COURSE_ICONS[name]}
            label={t(`courses.of.${name}.name`)}
            lit={name === view.shown}
            onPress={() => setView({ ofChosen, shown: name })}
          />
        ))}
      </View>
      <ExerciseGroup key={view.shown} group={view.shown} onChosen={onChosen} />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space(1),
    paddingHorizontal: space(4),
    paddingTop: space(3),
    paddingBottom: space(1),
  },
});
