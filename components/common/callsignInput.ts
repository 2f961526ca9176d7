import { Platform, type TextInputProps } from 'react-native';

import { MAX_ENTRY_LENGTH } from '@/constants/rules';

/** A field that leaves a callsign alone: no correction, suggestion or autofill. */
export const CALLSIGN_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  maxLength: MAX_ENTRY_LENGTH,
  // Android's `visible-password` would cancel the capitals.
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'default',
} satisfies TextInputProps;
