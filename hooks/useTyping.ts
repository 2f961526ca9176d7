import { useCallback, useRef, useState } from 'react';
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
  clear(): void;
}

/** A field's text, shared between the keyboard and keys of our own. */
export function useTyping(): Typing {
  const [draft, setDraft] = useState<Draft>({ value: '' });
  const caret = useRef({ start: 0, end: 0 });

  const insert = useCallback((key: string) => {
    const { start, end } = caret.current;
    const after = { start: start + 1, end: start + 1 };
    caret.current = after;
    setDraft(({ value }) => ({
      value: (value.slice(0, start) + key + value.slice(end)).slice(
        0,
        MAX_ENTRY_LENGTH,
      ),
      selection: end < value.length ? after : undefined,
    }));
  }, []);

  return {
    field: {
      ...draft,
      onChangeText: (value) => setDraft({ value }),
      onSelectionChange({ nativeEvent }) {
        caret.current = nativeEvent.selection;
        setDraft((now) => (now.selection ? { value: now.value } : now));
      },
    },
    insert,
    clear() {
      caret.current = { start: 0, end: 0 };
      setDraft({ value: '' });
    },
  };
}
