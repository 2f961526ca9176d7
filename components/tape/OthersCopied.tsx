import type { ReactElement } from 'react';

import { Words } from '@/components/common/Words';
import type { Run } from '@/core/run';
import { useOwnTape } from '@/hooks/useScores';
import { t } from '@/i18n';

interface Props {
  run: Run;
  call: string;
}

/** How many of the other operators on a tape's board copied this call. */
export function OthersCopied({ run, call }: Props): ReactElement | null {
  const { others = 0, copies } = useOwnTape(run.setup.tape)?.own ?? {};
  if (others === 0) return null;
  return (
    <Words as="small" tone="secondary">
      {t('tape.others', { copied: copies?.[call] ?? 0, count: others })}
    </Words>
  );
}
