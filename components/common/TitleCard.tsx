import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '@/theme/look';

import { Card, cardStyles } from './Card';
import { ROUND_BUTTON_SIZE } from './RoundButton';

interface Props {
  left?: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

/** The glowing card at the top of every screen. */
export function TitleCard({ left, right, children }: Props): ReactElement {
  return (
    <Card style={[cardStyles.neon, layout.row, styles.card]}>
      <View style={styles.side}>{left}</View>
      <View style={[layout.fill, layout.centre]}>{children}</View>
      <View style={styles.side}>{right}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space(3),
    marginTop: space(2),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    gap: space(1),
  },
  side: { minWidth: ROUND_BUTTON_SIZE },
});
