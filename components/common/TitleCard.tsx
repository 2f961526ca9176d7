import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCramped } from '@/hooks/useWidth';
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
  const cramped = useCramped();
  // An empty side keeps the title centred, where there is room for that.
  const side = !cramped && styles.side;
  return (
    <Card
      style={[
        cardStyles.neon,
        layout.row,
        styles.card,
        cramped && styles.cramped,
      ]}
    >
      <View style={side}>{left}</View>
      <View style={[layout.fill, layout.centre]}>{children}</View>
      <View style={side}>{right}</View>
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
  cramped: {
    marginHorizontal: space(1),
    paddingHorizontal: space(1),
    paddingVertical: space(1),
    gap: 0,
  },
  side: { minWidth: ROUND_BUTTON_SIZE },
});
