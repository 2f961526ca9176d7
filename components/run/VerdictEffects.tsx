import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRun } from '@/store/useRun';
import { tint } from '@/theme/look';

import { FadingOut, Shaking } from './Motion';
import { useRunLater } from './useRunLater';

const FLASH_MS = 450;
const GOLD_MS = 2000;
const SHAKE = { offsets: [-9, 9, -6, 6, 0], stepMs: 50 };

/** Washes its card green at an entry with a copy in it, and red at any other. */
export function Flash(): ReactElement | null {
  const entry = useRunLater((state) => state.latestEntry);
  if (!entry) return null;
  const wash = entry.copied ? styles.right : styles.wrong;
  return (
    <FadingOut
      key={entry.serial}
      ms={FLASH_MS}
      testID="flash"
      style={[styles.cover, wash]}
    />
  );
}

/** Washes its card gold as it appears. */
export function GoldFlash(): ReactElement {
  return <FadingOut ms={GOLD_MS} style={[styles.cover, styles.gold]} />;
}

/** Shakes at an entry with a miss in it, unless the system asks for reduced motion. */
export function Shake({ children }: { children: ReactNode }): ReactElement {
  const wrongSerial = useRun(({ latestEntry }) =>
    latestEntry?.missed ? latestEntry.serial : undefined,
  );
  return (
    <Shaking cue={wrongSerial} {...SHAKE}>
      {children}
    </Shaking>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  right: { backgroundColor: tint.rightWash },
  gold: { backgroundColor: tint.goldEdge },
  wrong: { backgroundColor: tint.wrongWash },
});
