import type { ReactElement } from 'react';

import { viewOf } from '@/components/kinds';
import { fateOf } from '@/core/review/figures';
import type { CallerResult } from '@/core/run';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';

import { StationRow, type RowProps } from './StationRow';
import { TypedAgainst } from './TypedAgainst';

const TONES = {
  copied: 'right',
  missed: 'wrong',
  cutOff: 'muted',
  notWorked: 'muted',
} as const;

export function CallerRow(
  props: RowProps & { caller: CallerResult },
): ReactElement {
  const { caller, run } = props;
  const { call, points } = caller;
  const status = fateOf(caller);
  const { CallerLine, MissLines } = viewOf(run.setup);
  const result =
    status === 'copied'
      ? kindText(run.setup, status, { points, context: 'listed' })
      : t(`review.status.${status}`);
  return (
    <StationRow {...props} result={result} tone={TONES[status]}>
      {CallerLine && <CallerLine run={run} call={call} />}
      {MissLines && status === 'missed' && (
        <MissLines caller={caller} run={run} />
      )}
      {[...new Set(caller.wrongTexts)].map((text) => (
        <TypedAgainst key={text} call={call} text={text} />
      ))}
    </StationRow>
  );
}
