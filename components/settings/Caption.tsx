import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { layout } from '@/theme/look';

export interface CaptionProps {
  name: string;
  hint?: string;
  valueText?: string;
}

/** A setting's name, its value, and a muted explanation. */
export function Caption({ name, hint, valueText }: CaptionProps): ReactElement {
  return (
    <View>
      <View style={layout.spread}>
        <Words as="strong" style={styles.name}>
          {name}
        </Words>
        {valueText && (
          <Words as="heading" tone="action">
            {valueText}
          </Words>
        )}
      </View>
      {hint && (
        <Words as="small" tone="muted">
          {hint}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
