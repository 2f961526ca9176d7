import type { IconName } from '@/components/common/Icon';
import type { Exercise, ExerciseId } from '@/core/exercises';
import type { CourseName } from '@/core/settings';

export const COURSE_ICONS: Record<CourseName, IconName> = {
  callsigns: 'headset',
  parks: 'leaf',
  contests: 'stopwatch',
};

const EXERCISE_ICONS: Record<ExerciseId, IconName> = {
  firstLesson: 'school',
  oneAtATime: 'person',
  fullSpeed: 'speedometer',
  twoAtOnce: 'people',
  threeAtOnce: 'layers',
  standard: 'radio',
  fastPileup: 'flash',
  dxpedition: 'boat',
  patientHunter: 'hourglass',
  smallTalk: 'chatbubbles',
  twoHunters: 'people',
  park: 'trail-sign',
  busyPark: 'bonfire',
  slowContest: 'walk',
  fieldDay: 'sunny',
  serialContest: 'list',
  clubSprint: 'id-card',
  zoneContest: 'earth',
  dxPileup: 'boat',
  ladder: 'trending-up',
};

export function iconOf({ id, name }: Exercise): IconName {
  if (id) return EXERCISE_ICONS[id];
  return name === undefined ? 'options' : 'bookmark';
}
