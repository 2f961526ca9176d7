import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { layout, space, tint } from '@/theme/look';

const KEYS = [...'0123456789/'];
const NAMES: Record<string, string> = {
  '/': t('run.slash'),
  '?': t('run.question'),
};

/** Sits above the soft keyboard, so that no call needs a switch of layer. */
export function DigitRow({
  onKey,
  extraKeys = '',
}: {
  onKey: (key: string) => void;
  extraKeys?: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      {[...KEYS, ...extraKeys].map((key) => (
        <Tap
          key={key}
          aria-label={NAMES[key] ?? key}
          tabIndex={-1}
          onPress={() => onKey(key)}
          style={[layout.fill, layout.centre, styles.key]}
        >
          <Words as="call" maxFontSizeMultiplier={1.3}>
            {key}
          </Words>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, paddingHorizontal: space(1) },
  key: { borderRadius: space(2), backgroundColor: tint.hairline },
});
