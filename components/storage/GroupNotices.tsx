import type { ReactElement } from 'react';

import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import type { GroupRef } from '@/core/run';
import { useGroupIndex } from '@/hooks/historyQueries';

/** Reports the runs of a group that cannot be opened, and so are not compared. */
export function GroupNotices({ group }: { group: GroupRef }): ReactElement {
  const { data: index } = useGroupIndex(group);
  return <UnreadableNotices groups={index ? [index] : []} />;
}
