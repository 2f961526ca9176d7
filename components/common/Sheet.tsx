import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSettled, useSettling } from '@/store/useSettling';
import { layout, space, tint } from '@/theme/look';

import { Card, cardStyles } from './Card';
import { PressGuard, useGuardedOverlay } from './PressGuard';
import { HOLDS_FOCUS } from './webProps';
import { Words } from './Words';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** It stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/**
 * A dialog at the bottom of the screen. It is open while it is mounted, but
 * first waits for the screen to settle: iOS can freeze if it is asked to
 * present one thing while it is still animating another. It closes when its
 * screen is left, as by a browser's Back.
 */
export function Sheet(props: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  const mayOpen = useSettling((state) => open || isSettled(state));
  if (mayOpen && !open) setOpen(true);
  const left = !useIsFocused();
  const { onClose } = props;
  useEffect(() => {
    if (left) onClose();
  }, [left, onClose]);
  return open && !left ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, footer }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useGuardedOverlay();
  return (
    <Modal
      transparent
      // iOS does not report the end of an unmounted sheet's fade, so it has none.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={layout.fill}
      >
        <View
          style={[
            styles.scrim,
            { paddingTop: top + space(3), paddingBottom: bottom + space(3) },
          ]}
        >
          <Card style={[cardStyles.neon, layout.column, styles.sheet]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout.stack}
            >
              {/* Unless a field takes it, the focus starts here, so that a stray Enter presses nothing. */}
              <Words
                as="heading"
                role="heading"
                aria-level={2}
                {...HOLDS_FOCUS}
              >
                {title}
              </Words>
              {children}
            </ScrollView>
            {footer}
          </Card>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={layout.fill}
          />
        </View>
      </KeyboardAvoidingView>
      <PressGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    flexDirection: 'column-reverse',
    paddingHorizontal: space(3),
    backgroundColor: tint.scrim,
  },
  sheet: { maxHeight: '100%' },
});
