import type { ComponentType, ReactElement } from 'react';

import type { ReviewRow } from '@/components/kinds/view';
import { fateOf } from '@/core/review/figures';
import type { CallerResult, Run } from '@/core/run';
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

/** What a kind of run adds to a caller's row. */
export type CallerLines = ComponentType<{ run: Run; caller: CallerResult }>;

export const callerRows = (
  callers: readonly CallerResult[],
  Lines?: CallerLines,
): ReviewRow[] =>
  callers.map((caller) => ({
    call: caller.call,
    draw: (props) => <CallerRow {...props} caller={caller} Lines={Lines} />,
  }));

export function CallerRow(
  props: RowProps & { caller: CallerResult; Lines?: CallerLines },
): ReactElement {
  const { caller, run, Lines } = props;
  const { call, points } = caller;
  const status = fateOf(caller);
  const result =
    status === 'copied'
      ? kindText(run.setup, status, { points, context: 'listed' })
      : t(`review.status.${status}`);
  return (
    <StationRow {...props} result={result} tone={TONES[status]}>
      {Lines && <Lines run={run} caller={caller} />}
      {[...new Set(caller.wrongTexts)].map((text) => (
        <TypedAgainst key={text} call={call} text={text} />
      ))}
    </StationRow>
  );
}
