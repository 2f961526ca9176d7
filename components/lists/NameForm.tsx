import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Field } from '@/components/common/Field';
import { FormButtons } from '@/components/common/FormButtons';
import { listNameSchema, MAX_LIST_NAME_LENGTH } from '@/core/calls/ownList';
import { t } from '@/i18n';

interface Props {
  initialName: string;
  saveLabel: string;
  /** The form stays, and says why, if this fails. */
  onSave: (name: string) => Promise<void>;
  onCancel: () => void;
}

/** Names a new list, or renames an old one. */
export function NameForm({
  initialName,
  saveLabel,
  onSave,
  onCancel,
}: Props): ReactElement {
  const [typed, setTyped] = useState(initialName);
  const { mutate, isPending, error } = useMutation({ mutationFn: onSave });
  const { data: name } = listNameSchema.safeParse(typed);
  function save(): void {
    if (name && !isPending) mutate(name);
  }
  return (
    <>
      <Field
        label={t('lists.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={name ? undefined : t('lists.nameNeeded')}
        maxLength={MAX_LIST_NAME_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        selectTextOnFocus
      />
      <FormButtons
        label={saveLabel}
        onPress={save}
        onCancel={onCancel}
        busy={isPending}
        error={error}
      />
    </>
  );
}
