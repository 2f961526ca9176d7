import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/common/Confirm';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';

/** A button that deletes a saved setup, after asking. */
export function DeleteSetup({ name }: { name: string }): ReactElement {
  const [saved, setSaved] = useSetting('savedExercises');
  return (
    <DeleteButton
      label={t('exercises.delete', { name })}
      title={t('exercises.deleteTitle', { name })}
      body={t('exercises.deleteBody')}
      onConfirm={() => setSaved(saved.filter((each) => each.name !== name))}
    />
  );
}
