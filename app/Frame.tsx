import {
  findFocusedRoute,
  type NavigationState,
} from '@react-navigation/native';
import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { PressGuard } from '@/components/common/PressGuard';
import type { atTab, Dispatcher } from '@/hooks/routes';
import { useEnterKey } from '@/hooks/useEnterKey';
import { useScrollKeys } from '@/hooks/useScrollKeys';
import { useWide } from '@/hooks/useWidth';
import { letSettle } from '@/store/useSettling';
import { layout } from '@/theme/look';

import { Rail } from './Rail';
import { TITLES, type ScreenName } from './titles';

/** Until a tab has been used, only the parameters of `Main` say which is open. */
function openScreen(state: NavigationState): ScreenName {
  const { name = '', params } = findFocusedRoute(state) ?? {};
  if (name in TITLES) return name as ScreenName;
  return (
    (params as ReturnType<typeof atTab> | undefined)?.params?.screen ?? 'Home'
  );
}

interface Props {
  state: NavigationState;
  navigation: Dispatcher;
  children: ReactNode;
}

/** Wraps the stack: it adds the rail, and guards each screen or tab as it opens. */
export function Frame({ state, navigation, children }: Props): ReactElement {
  useEnterKey();
  useScrollKeys();
  const wide = useWide();
  const screen = openScreen(state);

  const topKey = state.routes[state.index]!.key;
  const top = `${topKey} ${screen}`;
  const shown = useRef(top);
  useLayoutEffect(() => {
    if (shown.current !== top) letSettle();
    shown.current = top;
  }, [top]);

  return (
    <View style={layout.columns}>
      {wide && screen !== 'Run' && (
        <Rail open={screen} topKey={topKey} navigation={navigation} />
      )}
      <View style={styles.screens}>{children}</View>
      <PressGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  // The shut drawer lies to the left, where it would cover the rail.
  screens: { flex: 1, overflow: 'hidden' },
});
