import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRun } from '@/store/useRun';
import { tint } from '@/theme/look';

import { FadingOut, Shaking } from './Motion';

const FLASH_MS = 450;
const SHAKE = { offsets: [-9, 9, -6, 6, 0], stepMs: 50 };

/** Washes its card green at a copy, and red at anything else. */
export function Flash(): ReactElement | null {
  const verdict = useRun(({ verdicts }) => verdicts.at(-1));
  if (!verdict) return null;
  const wash = verdict.kind === 'copied' ? styles.right : styles.wrong;
  return (
    <FadingOut
      key={verdict.serial}
      ms={FLASH_MS}
      testID="flash"
      style={[StyleSheet.absoluteFill, wash]}
    />
  );
}

/** Shakes at a wrong entry, unless the system asks for reduced motion. */
export function Shake({ children }: { children: ReactNode }): ReactElement {
  const wrongSerial = useRun(({ verdicts }) => {
    const verdict = verdicts.at(-1);
    return verdict?.kind === 'copied' ? undefined : verdict?.serial;
  });
  return (
    <Shaking cue={wrongSerial} {...SHAKE}>
      {children}
    </Shaking>
  );
}

const styles = StyleSheet.create({
  right: { backgroundColor: tint.rightWash },
  wrong: { backgroundColor: tint.wrongWash },
});
