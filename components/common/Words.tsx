import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { lettering, tint, type Tint } from '@/theme/look';

interface Props extends TextProps {
  as?: keyof typeof lettering;
  tone?: Tint;
  centred?: boolean;
}

/** Figures that start large grow less with the system's text size. */
const GROWTH: Partial<Record<keyof typeof lettering, number>> = {
  hero: 1.2,
  display: 1.4,
  title: 1.5,
  heading: 1.6,
  call: 1.6,
};

/** Registered styles, which the web resolves far faster than inline ones. */
const TONES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tint).map(([name, color]) => [name, { color }]),
  ),
);

export function Words({
  as = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={GROWTH[as] ?? 2}
      style={[
        styles.words,
        lettering[as],
        TONES[tone],
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A long word, such as a list's name, breaks rather than leaves its place.
  words: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
