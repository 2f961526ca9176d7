import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { FormButtons } from '@/components/common/FormButtons';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Sheet } from '@/components/common/Sheet';
import { Words } from '@/components/common/Words';
import { passwordChangeSchema } from '@/core/api/account';
import { useValidated } from '@/hooks/useValidated';
import { t } from '@/i18n';
import type { AccountClient } from '@/services/api/accountClient';
import { Unreachable } from '@/services/api/failure';

import { PasswordField } from './PasswordField';

interface Props {
  client: AccountClient;
}

function PasswordSheet({
  client,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const newInput = useRef<TextInput>(null);
  const form = useValidated({ password: '', newPassword: '' });
  const send = (): void =>
    form.submit(passwordChangeSchema, (change) =>
      client.changePassword(change),
    );
  // What has been sent cannot be called back, so nothing offers to cancel it.
  function close(): void {
    if (!form.busy) onClose();
  }
  const problem =
    form.error instanceof Unreachable
      ? t('account.change.noReply')
      : form.error && problemText(form.error);

  return (
    <Sheet title={t('account.change.title')} onClose={close}>
      {form.done ? (
        <>
          <Words tone="secondary" role="status">
            {t('account.change.done')}
          </Words>
          <Pill label={t('common.close')} onPress={close} />
        </>
      ) : (
        <>
          <PasswordField
            label={t('account.change.current')}
            autoFocus
            {...form.field('password')}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => newInput.current?.focus()}
          />
          <PasswordField
            ref={newInput}
            label={t('account.change.new')}
            hint={t('account.change.hint')}
            {...form.field('newPassword')}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={send}
          />
          {problem && <Notice text={problem} />}
          <FormButtons
            label={t('account.change.confirm')}
            onPress={send}
            onCancel={onClose}
            busy={form.busy}
          />
        </>
      )}
    </Sheet>
  );
}

export function ChangePassword({ client }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill label={t('account.change.title')} onPress={() => setOpen(true)} />
      {open && <PasswordSheet client={client} onClose={() => setOpen(false)} />}
    </>
  );
}
