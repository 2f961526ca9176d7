import { useState, type ReactElement } from 'react';

import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { RoundButton } from '@/components/common/RoundButton';
import { Sheet } from '@/components/common/Sheet';
import { tidyName } from '@/core/tape/name';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';

import { NameField } from './NameField';

/** Changes the name in the address of a tape's page, from which it is kept. */
export function RenameTape({ name }: { name: string }): ReactElement {
  const stack = useStack();
  const [typed, setTyped] = useState<string | null>(null);
  const close = (): void => setTyped(null);

  function save(): void {
    stack.setParams({ name: tidyName(typed) });
    close();
  }

  return (
    <>
      <RoundButton
        icon="pencil"
        label={t('tape.rename')}
        onPress={() => setTyped(name)}
      />
      {typed !== null && (
        <Sheet title={t('tape.rename')} onClose={close}>
          <NameField
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={save}
          />
          <PillRow>
            <Pill label={t('common.cancel')} onPress={close} />
            <Pill label={t('tape.saveName')} onPress={save} filled />
          </PillRow>
        </Sheet>
      )}
    </>
  );
}
