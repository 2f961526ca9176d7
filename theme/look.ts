import { StyleSheet } from 'react-native';

export const tint = {
  ground: '#0D0D0D',
  card: '#121417',
  sunken: '#0F151D',
  hairline: '#1E2430',
  track: '#2A2F36',
  text: '#EAEAEA',
  secondary: '#B9C0C7',
  muted: '#9BA0A6',
  action: '#00E5FF',
  actionEdge: '#00E5FF66',
  actionWash: '#00E5FF1A',
  gold: '#FFD700',
  goldEdge: '#FFD70066',
  goldWash: '#FFD70014',
  deepBlue: '#0A84FF',
  deepGold: '#B8860B',
  right: '#39FF14',
  rightWash: '#39FF1433',
  wrong: '#FF6B6B',
  wrongWash: '#FF6B6B29',
  warning: '#FF9F1C',
  scrim: '#000000B3',
} as const;
export type Tint = keyof typeof tint;

export const space = (steps: number): number => 4 * steps;

export const corner = { small: 12, card: 20, pill: 999 } as const;

export const halo = StyleSheet.create({
  action: { boxShadow: '0 0 14px rgba(0, 229, 255, 0.5)' },
  gold: { boxShadow: '0 0 14px rgba(255, 215, 0, 0.4)' },
});

/** The least height of anything that can be pressed. */
export const THUMB = 44;
/** The widths of window at which the layout changes. */
export const WINDOW = { cramped: 280, wide: 900 } as const;
/** One column of content is at most this wide, so that its lines can be read. */
const COLUMN = 680;
/** A page in a wide window is at most this wide, and has room for two columns. */
export const WIDE_PAGE = 1200;

/** It is proportional, since M and W fill in when they are as narrow as an I. */
export const CALL_FONT = 'AtkinsonHyperlegibleNext-SemiBold';

export const lettering = StyleSheet.create({
  hero: { fontSize: 48, fontWeight: '900', fontVariant: ['tabular-nums'] },
  display: { fontSize: 30, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 24, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, fontWeight: '800' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  small: { fontSize: 14 },
  caption: { fontSize: 12 },
  label: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  call: { fontSize: 18, fontFamily: CALL_FONT, letterSpacing: 1 },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space(2) },
  /** Wraps rather than clips when text is large. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space(2),
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space(2),
  },
  grow: { flexGrow: 1 },
  stack: { gap: space(3) },
  tight: { gap: space(1) },
  centre: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  /** The padding of whatever scrolls under a page's title. */
  content: { paddingHorizontal: space(4), paddingVertical: space(3) },
});
