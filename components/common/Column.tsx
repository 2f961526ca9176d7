import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { layout, tint, WIDE_PAGE } from '@/theme/look';

interface Props {
  /** False where a tab bar or the keyboard already clears the home bar. */
  clearsBottom: boolean;
  /** Makes room for two columns. */
  wide?: boolean;
  children: ReactNode;
}

const SIDES: Edge[] = ['top', 'left', 'right'];

/** A screen's ground: clear of notches and the keyboard, and never too wide. */
export function Column({ clearsBottom, wide, children }: Props): ReactElement {
  return (
    // Android draws edge to edge, so it too must make room for the keyboard.
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      role="main"
      style={styles.ground}
    >
      <SafeAreaView
        edges={clearsBottom ? [...SIDES, 'bottom'] : SIDES}
        style={[layout.fill, layout.column, wide && styles.wide]}
      >
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: tint.ground },
  wide: { maxWidth: WIDE_PAGE },
});
