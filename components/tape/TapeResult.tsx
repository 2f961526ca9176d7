import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Run } from '@/core/run';
import { readTapeCode } from '@/core/tape/readCode';
import { useGivenNames } from '@/hooks/useKeptTapes';
import { useBoardHearing } from '@/hooks/useScores';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';

import { ShareButton } from './ShareButton';
import { sharedResultText } from './tapeText';

/** On a tape's Review: shares the result, or says what can follow an interruption. */
export function TapeResult({ run }: { run: Run }): ReactElement | null {
  const nameOf = useGivenNames();
  const hasRow = !!useBoardHearing(run.setup.tape);
  const { tape } = readTapeCode(run.setup.tape ?? '');
  if (!tape) return null;
  if (run.complete) {
    const text = sharedResultText(tape, nameOf(tape.code), run);
    return <ShareButton label={t('tape.shareResult')} text={text} />;
  }
  if (run.heardBefore || hasRow || !hasServer) return null;
  return (
    <Card>
      <Words as="small">{t('tape.interrupted')}</Words>
    </Card>
  );
}
