import type { ReactElement } from 'react';

import { Words } from '@/components/common/Words';
import { Total } from '@/components/review/Figure';
import type { Run } from '@/core/run';

import { useTapeTitles } from './useTapeTitles';

interface Props {
  run: Run;
  gold: boolean;
}

export function TapeHeadline({ run, gold }: Props): ReactElement {
  const titleOf = useTapeTitles();
  return (
    <>
      <Words as="strong">{titleOf(run.setup)}</Words>
      <Total run={run} gold={gold} />
    </>
  );
}
