import { useState, type Dispatch, type SetStateAction } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { Draft } from '@/core/typing/draft';

type Shown = Pick<TextInputProps, 'value' | 'selection'>;

interface Selected {
  selection: { start: number; end: number };
  text?: string;
}

interface Typing {
  field: Shown & Pick<TextInputProps, 'onChangeText' | 'onSelectionChange'>;
  /** Types a character at the caret, as a key of the keyboard would. */
  insert(key: string): void;
  /** Empties the field, and returns what it held. */
  take(): string;
  selectAll(): void;
}

const ON_PHONE = Platform.OS !== 'web';

/** A browser draws capitals by a style, which leaves its caret alone. */
const inCapitals = (text: string): string =>
  ON_PHONE ? text.replace(/[a-zø]/g, (letter) => letter.toUpperCase()) : text;

/** The ways of changing a draft. Each then shows the draft as it has become. */
function editsOf(
  draft: Draft,
  setShown: Dispatch<SetStateAction<Shown>>,
): Typing {
  /** Text that the field did not type itself needs its caret put back. */
  function show(reported?: string): void {
    const { text, caret } = draft;
    const moved = text !== reported && caret < text.length;
    setShown({
      value: text,
      selection: moved ? { start: caret, end: caret } : undefined,
    });
  }

  return {
    field: {
      onChangeText(reported) {
        draft.typed(inCapitals(reported), Date.now());
        show(reported);
      },
      onSelectionChange({ nativeEvent }) {
        // iOS can report a key's caret before its text, and says which text.
        const { selection, text = draft.text } = nativeEvent as Selected;
        if (inCapitals(text) !== draft.text) return;
        draft.selected(selection.start, selection.end, Date.now());
        setShown((was) => (was.selection ? { value: was.value } : was));
      },
    },
    insert(key) {
      draft.insert(key, Date.now());
      show();
    },
    take() {
      const taken = draft.take(Date.now());
      show();
      return taken;
    },
    // React can report the last key's caret later in the event of an Enter.
    selectAll: () =>
      queueMicrotask(() => {
        draft.selectAll();
        setShown({
          value: draft.text,
          selection: { start: 0, end: draft.caret },
        });
      }),
  };
}

/** A field's text, shared between the keyboard and keys of our own. */
export function useTyping(): Typing {
  const [shown, setShown] = useState<Shown>({ value: '' });
  // The edits are made once, so that typing redraws none of our keys.
  const [edits] = useState(() => editsOf(new Draft(ON_PHONE), setShown));
  return { ...edits, field: { ...edits.field, ...shown } };
}
