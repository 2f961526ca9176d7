import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { letSettle, useSettling } from '@/store/useSettling';

import { ABSORBS_PRESSES } from './webProps';

/**
 * An invisible cover that takes the presses meant for what was there before.
 * It is hidden rather than removed, so that a touch that began on it ends on it.
 */
export function PressGuard(): ReactElement {
  const changed = useSettling((state) => state.changed);
  return (
    <View
      aria-hidden
      collapsable={false}
      testID="press-guard"
      style={[StyleSheet.absoluteFill, !changed && styles.lifted]}
      {...ABSORBS_PRESSES}
    />
  );
}

/** Guards the moments at which a sheet or the drawer comes and goes. */
export function useGuardedOverlay(): void {
  useLayoutEffect(() => {
    letSettle();
    return () => letSettle();
  }, []);
}

const styles = StyleSheet.create({ lifted: { display: 'none' } });
