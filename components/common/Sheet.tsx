import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, layout, space, tint } from '@/theme/look';

import { Card, cardStyles } from './Card';
import { Words } from './Words';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog at the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={title}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: top + space(3), paddingBottom: bottom + space(3) },
        ]}
      >
        <Card style={[cardStyles.neon, styles.sheet]}>
          <ScrollView contentContainerStyle={layout.stack}>
            <Words as="heading" role="heading" aria-level={2}>
              {title}
            </Words>
            {children}
          </ScrollView>
        </Card>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={layout.fill}
        />
      </View>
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
  sheet: {
    width: '100%',
    maxWidth: COLUMN,
    maxHeight: '100%',
    alignSelf: 'center',
  },
});
