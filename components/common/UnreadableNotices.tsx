import type { ReactElement } from 'react';

import type { Unreadable } from '@/core/bests/group';
import { sum } from '@/core/numbers';
import { t } from '@/i18n';

import { Notice } from './Notice';

const KINDS = ['damaged', 'newer'] as const;

/** Reports the stored runs of these groups that cannot be opened. */
export function UnreadableNotices({
  groups,
}: {
  groups: readonly Unreadable[];
}): ReactElement {
  return (
    <>
      {KINDS.map((kind) => {
        const count = sum(groups.map((group) => group[kind]));
        return (
          count > 0 && (
            <Notice key={kind} text={t(`bests.${kind}`, { count })} />
          )
        );
      })}
    </>
  );
}
