import { useState, type ComponentProps, type ReactElement } from 'react';

import { Field } from '@/components/common/Field';
import { Pill } from '@/components/common/Pill';
import { t } from '@/i18n';

export function PasswordField(
  field: ComponentProps<typeof Field>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      beside={
        <Pill
          label={t(shown ? 'account.hide' : 'account.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
