import type { ReactElement } from 'react';

import { TapeBoard } from '@/components/publish/TapeBoard';
import type { Tape } from '@/core/tape/tape';
import { useCallCount, useTapeHistory } from '@/hooks/useTape';

import { OwnResults } from './OwnResults';
import { SoundCheck } from './SoundCheck';
import { useBoardHearing } from './useBoardHearing';

interface Props {
  tape: Tape;
  above: ReactElement;
}

/** The operator's own results on a tape, the sound check, and the board. */
export function TapeStandings({ tape, above }: Props): ReactElement {
  const index = useTapeHistory(tape).data?.index;
  const calls = useCallCount(tape);
  useBoardHearing(tape.code);
  return (
    <TapeBoard
      code={tape.code}
      calls={calls}
      above={
        <>
          {above}
          {index && <OwnResults index={index} />}
          <SoundCheck />
        </>
      }
    />
  );
}
