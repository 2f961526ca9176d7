import { useState, type ReactElement } from 'react';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { profileSchema } from '@/core/api/account';
import { useValidated } from '@/hooks/useValidated';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { CALL_FONT } from '@/theme/look';

import { Field } from './Field';

export function CallsignForm({
  saved,
}: {
  saved: string | null;
}): ReactElement {
  const setCallsign = useAccount((state) => state.setCallsign);
  const [typed, setTyped] = useState(saved ?? '');
  const form = useValidated<{ callsign: string }>();
  const save = (): void =>
    form.submit(profileSchema, { callsign: typed }, async ({ callsign }) => {
      await setCallsign(callsign);
      setTyped(callsign);
    });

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
        error={form.fieldError('callsign')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        returnKeyType="done"
        style={{ fontFamily: CALL_FONT }}
      />
      {form.error && <Notice text={problemText(form.error)} />}
      <Pill
        label={t('account.save')}
        onPress={save}
        disabled={form.busy}
        filled
      />
    </Card>
  );
}
