import { useState, type ReactElement } from 'react';

import type { Unreadable } from '@/core/bests/group';
import { sum } from '@/core/numbers';
import type { GroupRef } from '@/core/run';
import { t } from '@/i18n';
import { history } from '@/services/storage/device';

import { Confirm } from './Confirm';
import { Notice } from './Notice';

/** Reports the stored runs of these groups that cannot be opened. */
export function UnreadableNotices({
  groups,
}: {
  groups: readonly (GroupRef & Unreadable)[];
}): ReactElement {
  const [removing, setRemoving] = useState(0);
  const damaged = sum(groups.map((group) => group.damaged));
  const newer = sum(groups.map((group) => group.newer));

  async function removeDamaged(): Promise<void> {
    for (const group of groups)
      if (group.damaged > 0) await history.deleteDamaged(group);
  }

  return (
    <>
      {damaged > 0 && (
        <Notice
          text={t('bests.damaged', { count: damaged })}
          actionLabel={t('storage.damaged.remove')}
          onAction={() => setRemoving(damaged)}
        />
      )}
      {newer > 0 && <Notice text={t('bests.newer', { count: newer })} />}
      {removing > 0 && (
        <Confirm
          title={t('storage.damaged.title')}
          body={t('storage.damaged.body', { count: removing })}
          onConfirm={removeDamaged}
          onClose={() => setRemoving(0)}
        />
      )}
    </>
  );
}
