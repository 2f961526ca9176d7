import type { ReactElement } from 'react';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { profileSchema } from '@/core/api/account';
import { useValidated } from '@/hooks/useValidated';
import { t } from '@/i18n';
import type { AccountClient } from '@/services/api/accountClient';
import { useAccount } from '@/store/useAccount';
import { CALL_FONT } from '@/theme/look';

export function CallsignForm({
  client,
  saved,
}: {
  client: AccountClient;
  saved: string | null;
}): ReactElement {
  const setCallsign = useAccount((state) => state.setCallsign);
  // Until it is edited, the field follows a change made on another device.
  const form = useValidated({ callsign: saved ?? '' });
  const save = (): void =>
    form.submit(profileSchema, ({ callsign }) => setCallsign(client, callsign));

  return (
    <Card>
      <Field
        {...CALLSIGN_INPUT}
        label={t('account.callsign')}
        hint={
          form.done
            ? t('account.saved', { callsign: saved })
            : t('account.callsignHint')
        }
        {...form.field('callsign')}
        onSubmitEditing={save}
        returnKeyType="done"
        style={{ fontFamily: CALL_FONT }}
      />
      {form.error && <Notice text={problemText(form.error)} />}
      <Pill label={t('account.save')} onPress={save} busy={form.busy} filled />
    </Card>
  );
}
