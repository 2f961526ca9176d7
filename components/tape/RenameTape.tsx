import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { FormButtons } from '@/components/common/FormButtons';
import { problemText } from '@/components/common/problemText';
import { RoundButton } from '@/components/common/RoundButton';
import { Sheet } from '@/components/common/Sheet';
import { tidyName } from '@/core/tape/name';
import { useStack } from '@/hooks/routes';
import { keptTapes } from '@/hooks/useKeptTapes';
import { t } from '@/i18n';

import { NameField } from './NameField';

/** Changes the name that is kept, and the one in the address of the tape's page. */
export function RenameTape({
  code,
  name,
}: {
  code: string;
  name: string;
}): ReactElement {
  const stack = useStack();
  const [typed, setTyped] = useState<string | null>(null);
  const close = (): void => setTyped(null);
  const { mutate, error } = useMutation({
    mutationFn: () => keptTapes.rename(code, tidyName(typed)),
    onSuccess() {
      stack.setParams({ name: tidyName(typed) });
      close();
    },
  });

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
            autoFocus
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => mutate()}
            error={error ? problemText(error) : undefined}
          />
          <FormButtons
            label={t('tape.saveName')}
            onPress={mutate}
            onCancel={close}
          />
        </Sheet>
      )}
    </>
  );
}
