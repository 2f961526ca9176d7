import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Verdict } from '@/core/pileup/game';
import type { RunSettings } from '@/core/settings';
import { kindText, spelled } from '@/i18n/format';
import { useRun } from '@/store/useRun';

/**
 * Result tones take the place of speech, but no tone can give the call of a
 * station that was given up. Without them, a browser speaks what it draws.
 */
const needsSaying = (
  { kind }: Verdict,
  { resultTones }: RunSettings,
): boolean => (resultTones ? kind === 'givenUp' : Platform.OS !== 'web');

/** Has the screen reader say each verdict that would otherwise go unheard. */
export function useSpokenVerdicts(
  setup: RunSettings,
  say: (text: string) => void,
): void {
  const speak = useEffectEvent((verdicts: Verdict[] = []) => {
    const texts = verdicts
      .filter((verdict) => needsSaying(verdict, setup))
      .map((verdict) =>
        kindText(setup, verdict.kind, {
          ...verdict,
          spelled: spelled(verdict.text),
          context: 'spoken',
        }),
      );
    if (texts.length > 0) say(texts.join('. '));
  });
  useEffect(
    () =>
      useRun.subscribe(({ latestEntry }, before) => {
        if (latestEntry !== before.latestEntry) speak(latestEntry?.verdicts);
      }),
    [],
  );
}
