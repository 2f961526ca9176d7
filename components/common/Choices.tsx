import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, layout, lettering, space, THUMB, tint } from '@/theme/look';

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
  /** Outlines the choice and sets it smaller, where a filled one would rival the main button. */
  quiet?: boolean;
}

export function Choices<Value>({
  name,
  options,
  value,
  onChange,
  quiet,
}: ChoicesProps<Value>): ReactElement {
  const marked = quiet ? styles.outlined : styles.filled;
  const ink = quiet ? 'action' : 'ground';
  return (
    <View role="radiogroup" aria-label={name} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken}
            onPress={() => onChange(option.value)}
            style={[layout.centre, styles.option, chosen && marked]}
          >
            <Words
              as="strong"
              style={quiet && styles.small}
              tone={chosen ? ink : 'secondary'}
            >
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
    maxWidth: '100%',
    paddingHorizontal: space(2),
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: tint.hairline,
  },
  small: { fontSize: lettering.small.fontSize },
  filled: { backgroundColor: tint.action },
  outlined: { backgroundColor: tint.actionWash, borderColor: tint.action },
});
