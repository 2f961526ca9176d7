import type { NavigationState } from '@react-navigation/native';
import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { letSettle, useSettling } from '@/store/useSettling';
import { layout } from '@/theme/look';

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

interface Props {
  state: NavigationState;
  children: ReactNode;
}

/** Wraps the stack, and guards each screen as it comes to the top. */
export function GuardedStack({ state, children }: Props): ReactElement {
  const top = state.routes[state.index]?.key;
  const shown = useRef(top);
  useLayoutEffect(() => {
    if (shown.current !== top) letSettle();
    shown.current = top;
  }, [top]);
  return (
    <View style={layout.fill}>
      {children}
      <PressGuard />
    </View>
  );
}

const styles = StyleSheet.create({ lifted: { display: 'none' } });
