import type { ReactElement } from 'react';

import type { Run } from '@/core/run';
import { readTapeCode } from '@/core/tape/readCode';
import { t } from '@/i18n';

import { ShareButton } from './ShareButton';
import { resultText } from './tapeText';

/** On the review of a tape that was heard to its end, shares the result. */
export function TapeResult({ run }: { run: Run }): ReactElement | null {
  const tape = run.setup.tape && readTapeCode(run.setup.tape).tape;
  if (!tape || !run.complete) return null;
  return (
    <ShareButton label={t('tape.shareResult')} text={resultText(tape, run)} />
  );
}
