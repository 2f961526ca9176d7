import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { ExerciseList } from '@/components/exercises/ExerciseList';
import { useGoToTab } from '@/hooks/routes';
import { t } from '@/i18n';

/** Where a narrow window chooses the exercise. A wide one has the list on Home. */
export function ExercisesScreen(): ReactElement {
  const goToTab = useGoToTab();
  return (
    <Page title={t('exercises.title')}>
      <Scroll>
        <ExerciseList onChosen={() => goToTab('Home')} />
      </Scroll>
    </Page>
  );
}
