import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, layout, lettering, space, THUMB, tint } from '@/theme/look';

import { Tap } from './Tap';
import { Words } from './Words';

export interface ChoicesProps<Value> {
  name: string;
  options: readonly Value[];
  labelOf?: (option: Value) => string;
  /** Gives the words for a label that is only a symbol. */
  spokenOf?: (option: Value) => string | undefined;
  value: Value;
  onChange: (value: Value) => void;
  /** Outlines the choice and sets it smaller, where a filled one would rival the main button. */
  quiet?: boolean;
}

export function Choices<Value>({
  name,
  options,
  labelOf = String,
  spokenOf,
  value,
  onChange,
  quiet,
}: ChoicesProps<Value>): ReactElement {
  const marked = quiet ? styles.outlined : styles.filled;
  const ink = quiet ? 'action' : 'ground';
  return (
    <View role="radiogroup" aria-label={name} style={styles.group}>
      {options.map((option) => (
        <Tap
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          aria-label={spokenOf?.(option)}
          onPress={() => onChange(option)}
          style={[layout.centre, styles.option, option === value && marked]}
        >
          <Words
            as="strong"
            style={quiet && styles.small}
            tone={option === value ? ink : 'secondary'}
          >
            {labelOf(option)}
          </Words>
        </Tap>
      ))}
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
