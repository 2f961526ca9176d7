import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { MAX_ENTRY_LENGTH } from '@/constants/rules';

interface Draft {
  value: string;
  /** Set only for a moment, to hold the caret after an insertion in mid-text. */
  selection?: { start: number; end: number };
}

interface Typing {
  field: Draft & Pick<TextInputProps, 'onChangeText' | 'onSelectionChange'>;
  /** Types a character at the caret, as a key of the keyboard would. */
  insert(key: string): void;
  /** Empties the field, and returns what it held. */
  take(): string;
}

/** A field's text, shared between the keyboard and keys of our own. */
export function useTyping(): Typing {
  const [draft, setDraft] = useState<Draft>({ value: '' });
  // Kept apart from the drawn state, so that typing redraws none of our keys.
  const text = useRef('');
  const caret = useRef({ start: 0, end: 0 });

  function show(next: Draft): void {
    text.current = next.value;
    setDraft(next);
  }

  function insert(key: string): void {
    const { start, end } = caret.current;
    const [before, after] = [
      text.current.slice(0, start),
      text.current.slice(end),
    ];
    caret.current = { start: start + 1, end: start + 1 };
    show({
      value: (before + key + after).slice(0, MAX_ENTRY_LENGTH),
      selection: after ? caret.current : undefined,
    });
  }

  function take(): string {
    const taken = text.current;
    caret.current = { start: 0, end: 0 };
    show({ value: '' });
    return taken;
  }

  return {
    field: {
      ...draft,
      onChangeText: (value) => show({ value }),
      onSelectionChange({ nativeEvent }) {
        caret.current = nativeEvent.selection;
        if (draft.selection) show({ value: text.current });
      },
    },
    insert,
    take,
  };
}
