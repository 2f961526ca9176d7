import type { ReactElement } from 'react';

import { TapeBoard } from '@/components/publish/TapeBoard';
import type { Tape } from '@/core/tape/tape';
import { useTapeHistory } from '@/hooks/useTape';

import { OwnResults } from './OwnResults';

interface Props {
  tape: Tape;
  above: ReactElement;
}

/** The operator's own results on a tape, and then everyone's. */
export function TapeStandings({ tape, above }: Props): ReactElement {
  const index = useTapeHistory(tape).data?.index;
  return (
    <TapeBoard
      code={tape.code}
      above={
        <>
          {above}
          {index && <OwnResults index={index} />}
        </>
      }
    />
  );
}
