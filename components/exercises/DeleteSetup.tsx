import { useState, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import { RoundButton } from '@/components/common/RoundButton';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';

/** A button that deletes a saved setup, after asking. */
export function DeleteSetup({ name }: { name: string }): ReactElement {
  const [saved, setSaved] = useSetting('savedExercises');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton
        icon="trash-outline"
        label={t('exercises.delete', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={t('exercises.deleteTitle', { name })}
          body={t('exercises.deleteBody')}
          onConfirm={() => setSaved(saved.filter((each) => each.name !== name))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
