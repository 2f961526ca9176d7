import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, space, tint } from '@/theme/look';

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: tint.card,
    borderColor: tint.hairline,
    borderWidth: 1,
    borderRadius: corner.card,
    padding: space(4),
    gap: space(3),
  },
  neon: {
    borderColor: tint.actionEdge,
    borderWidth: 2,
    boxShadow: '0 0 14px rgba(0, 229, 255, 0.28)',
  },
  gold: { borderColor: tint.goldEdge, borderWidth: 2 },
  /** A card in a list, whose rows keep their own distance. */
  listed: { paddingVertical: space(3), marginBottom: space(2) },
});

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[cardStyles.card, style]} {...rest} />;
}
