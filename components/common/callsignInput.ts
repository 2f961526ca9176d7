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
  // Some Android keyboards go on suggesting in any other kind of field.
  keyboardType: Platform.select({
    ios: 'ascii-capable',
    android: 'visible-password',
    default: 'default',
  } as const),
} satisfies TextInputProps;
