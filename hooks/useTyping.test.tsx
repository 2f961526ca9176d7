import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { useTyping } from './useTyping';

/**
 * A phone's text field, on a thread of its own. As in RCTTextInputComponentView.mm
 * and ReactEditText.kt, it counts its keystrokes, and drops an edit from
 * JavaScript that was made without knowing of the latest one.
 */
function phoneField() {
  const { result } = renderHook(useTyping);
  const native = { text: '', caret: 0, count: 0 };
  const known = { text: '', count: 0 };
  const [toJs, toNative, entered] = [[], [], []];

  function reportCaret() {
    const selection = { start: native.caret, end: native.caret };
    const text = Platform.OS === 'ios' ? native.text : undefined;
    toJs.push(() =>
      result.current.field.onSelectionChange({
        nativeEvent: { selection, text },
      }),
    );
  }

  function change(removed, added) {
    const before = native.text.slice(0, native.caret - removed) + added;
    const text = before + native.text.slice(native.caret);
    const count = native.count + 1;
    Object.assign(native, { text, caret: before.length, count });
    if (Platform.OS === 'ios') reportCaret();
    toJs.push(() => {
      result.current.field.onChangeText(text);
      Object.assign(known, { text, count });
    });
    if (Platform.OS === 'android') reportCaret();
  }

  /** JavaScript handles one event, and then does as TextInput.js does. */
  function runJs() {
    if (toJs.length === 0) return;
    act(() => void toJs.shift()());
    const { value, selection } = result.current.field;
    if (value === known.text) return;
    known.text = value;
    const { count } = known;
    toNative.push(() => {
      if (count !== native.count) return;
      const tail = native.text.length - native.caret;
      const caret = selection?.start ?? Math.max(0, value.length - tail);
      Object.assign(native, { text: value, caret });
      if (Platform.OS === 'android') reportCaret();
    });
  }

  const steps = {
    '.': runJs,
    ',': () => toNative.shift()?.(),
    '⌫': () => change(1, ''),
    '⏎': () => toJs.push(() => entered.push(result.current.take())),
    '←'() {
      native.caret--;
      reportCaret();
    },
    ' '() {
      while (toJs.length + toNative.length > 0) {
        runJs();
        toNative.shift()?.();
      }
    },
  };

  /** Digits are the app's own keys. A space lets both threads catch up. */
  return (script) => {
    for (const step of `${script} `) {
      if (steps[step]) steps[step]();
      else if (/\d/.test(step)) toJs.push(() => result.current.insert(step));
      else change(0, step);
    }
    return [...entered, native.text];
  };
}

test.each([
  ['a letter that overtakes a digit', 'K 1A', ['K1A']],
  ['a letter straight after Enter', 'K 1 ABC ⏎W', ['K1ABC', 'W']],
  ['two calls typed during a stall', 'K1ABC⏎W2XYZ⏎N', ['K1ABC', 'W2XYZ', 'N']],
  ['a backspace that overtakes a digit', 'KA 1⌫', ['KA']],
  ['a backspace straight after Enter', 'KABC ⏎⌫', ['KABC', '']],
  ['a digit and a letter in mid-text', 'DLX ← 1A 0', ['DL1A0X']],
  ['a digit after a backspace among like letters', 'KAA ⌫ 1', ['KA1']],
  ['the same short entry twice', 'K ⏎ K ⏎', ['K', 'K', '']],
  ['a keyboard that sends small letters', 'k 1ab ← c 2', ['K1AC2B']],
])('no key is lost or left over: %s', (_, script, expected) => {
  expect(phoneField()(script)).toEqual(expected);
});

test('however the two threads interleave, what was typed is what is entered', () => {
  const step = fc.constantFrom(...'KKA112⏎....,, ');
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20, size: 'max' }), (steps) => {
      const script = steps.join('');
      expect(phoneField()(script)).toEqual(
        script.replace(/[., ]/g, '').split('⏎'),
      );
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('typing gives our own keys no reason to be drawn again', () => {
  const { result } = renderHook(useTyping);
  const { insert, take } = result.current;
  act(() => result.current.field.onChangeText('K1'));
  expect(result.current.field.value).toBe('K1');
  expect(result.current.insert).toBe(insert);
  expect(result.current.take).toBe(take);
});
