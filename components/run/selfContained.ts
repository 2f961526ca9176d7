import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** Fills its parent. A browser lays out nothing outside it for a change inside. */
export const SELF_CONTAINED: ViewStyle = {
  ...StyleSheet.absoluteFill,
  ...Platform.select<object>({ web: { contain: 'strict' } }),
};
