import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Field } from '@/components/common/Field';
import { MAX_NAME_LENGTH } from '@/core/tape/name';
import { t } from '@/i18n';

export function NameField(
  input: TextInputProps & { error?: string },
): ReactElement {
  return (
    <Field
      label={t('tape.name')}
      hint={t('tape.nameHint')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
      {...input}
    />
  );
}
