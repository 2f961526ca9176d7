import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { ExerciseList } from '@/components/exercises/ExerciseList';
import { COURSE_NAMES } from '@/core/settings';
import { useGoToTab, type ScreenProps } from '@/hooks/routes';
import { t } from '@/i18n';

/** Where a narrow window chooses the exercise. A wide one has the list on Home. */
export function ExercisesScreen({
  route: { params },
}: ScreenProps<'Exercises'>): ReactElement {
  const goToTab = useGoToTab();
  return (
    <Page title={t('exercises.title')}>
      <ExerciseList
        course={COURSE_NAMES.find((name) => name === params?.course)}
        onChosen={() => goToTab('Home')}
      />
    </Page>
  );
}
