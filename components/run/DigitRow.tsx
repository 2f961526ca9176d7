import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { layout, space, tint } from '@/theme/look';

const KEYS = [...'0123456789/'];

/** Sits above the soft keyboard, so that no call needs a switch of layer. */
export function DigitRow({
  onKey,
}: {
  onKey: (key: string) => void;
}): ReactElement {
  return (
    <View style={styles.row}>
      {KEYS.map((key) => (
        <Tap
          key={key}
          aria-label={key === '/' ? t('run.slash') : key}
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
