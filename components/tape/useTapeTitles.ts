import { readTapeCode } from '@/core/tape/readCode';
import { useGivenNames } from '@/hooks/useKeptTapes';
import { t } from '@/i18n';

import { tapeTitle } from './tapeTitle';

/** Looks up what to call the tape of a setup or a score, if it has one. */
export function useTapeTitles(): (of: {
  tape?: string | null;
}) => string | undefined {
  const nameOf = useGivenNames();
  return ({ tape: code }) => {
    if (!code) return undefined;
    const { tape } = readTapeCode(code);
    return tape ? tapeTitle(tape, nameOf(code)) : t('tape.title');
  };
}
