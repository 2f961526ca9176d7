import { useState, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import { Pill } from '@/components/common/Pill';
import { useOwnQueue } from '@/hooks/publishQueries';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';

/** Asks first if runs are queued, since they are sent only while signed in. */
export function SignOut({ disabled }: { disabled?: boolean }): ReactElement {
  const signOut = useAccount((state) => state.signOut);
  const count = useOwnQueue().length;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Pill
        label={t('account.signOut')}
        onPress={count > 0 ? () => setAsking(true) : signOut}
        disabled={disabled}
      />
      {asking && (
        <Confirm
          title={t('publish.waiting', { count })}
          body={t('account.signOutQueued')}
          confirmLabel={t('account.signOutAnyway')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
