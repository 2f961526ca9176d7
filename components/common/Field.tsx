import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corner, layout, space, tint } from '@/theme/look';

import { Words } from './Words';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A button at the field's end. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text field under its label, with its hint or its error below it. */
export function Field({
  label,
  hint,
  error,
  beside,
  style,
  ...input
}: Props): ReactElement {
  return (
    <View style={layout.tight}>
      <Words as="strong">{label}</Words>
      <View style={layout.wrap}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          selectionColor={tint.action}
          style={[styles.input, !!error && styles.invalid, style]}
          {...input}
        />
        {beside}
      </View>
      {error ? (
        <Words as="small" tone="wrong" role="alert" aria-live="assertive">
          {error}
        </Words>
      ) : (
        hint && (
          <Words as="small" tone="muted" aria-live="polite">
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: space(28),
    minHeight: 48,
    paddingHorizontal: space(3),
    borderWidth: 1,
    borderColor: tint.muted,
    borderRadius: corner.small,
    backgroundColor: tint.sunken,
    color: tint.text,
    fontSize: 18,
  },
  invalid: { borderColor: tint.wrong },
});
