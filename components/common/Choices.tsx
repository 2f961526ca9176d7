import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, layout, space, THUMB, tint } from '@/theme/look';

import { Tap } from './Tap';
import { Words } from './Words';

export interface Option<Value> {
  value: Value;
  label: string;
  /** For a label that is only a symbol. */
  spoken?: string;
}

export interface ChoicesProps<Value> {
  name: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choices<Value>({
  name,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={name} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken}
            onPress={() => onChange(option.value)}
            style={[layout.centre, styles.option, chosen && styles.chosen]}
          >
            <Words as="strong" tone={chosen ? 'ground' : 'secondary'}>
              {option.label}
            </Words>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space(1) },
  option: {
    flexGrow: 1,
    minWidth: THUMB,
    paddingHorizontal: space(2),
    borderRadius: corner.small,
    backgroundColor: tint.hairline,
  },
  chosen: { backgroundColor: tint.action },
});
