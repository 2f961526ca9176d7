import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { RoundButton } from '@/components/common/RoundButton';
import { Words } from '@/components/common/Words';
import type { KeyEntry } from '@/components/kinds/controls';
import { controlsOf } from '@/components/kinds/controlsOf';
import type { RunSettings } from '@/core/settings';
import { MAX_TYPED_LENGTH } from '@/core/typing/draft';
import { useRunKeys } from '@/hooks/useRunKeys';
import { useTyping } from '@/hooks/useTyping';
import { useCramped } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { isTouchDevice } from '@/services/device/touch';
import { useRun } from '@/store/useRun';
import { CALL_FONT, corner, layout, space, tint } from '@/theme/look';

import { DigitRow } from './DigitRow';
import { useSpeech } from './useSpeech';
import { useSpokenVerdicts } from './useSpokenVerdicts';

/**
 * Some Android keyboards go on suggesting in any other kind of field. This kind
 * cancels the keyboard's capitals, so `useTyping` makes them itself.
 */
const NO_SUGGESTIONS: TextInputProps =
  Platform.OS === 'android' ? { keyboardType: 'visible-password' } : {};

/**
 * Android submits a keypad's Enter both going down and coming up, and on air
 * the second would transmit. A key that is held for longer than this repeats.
 */
const KEY_UP_WITHIN_MS = 500;

/** How long the line over the field says why a key was refused. */
const REFUSAL_MS = 2500;

const LINE_ID = 'enter-line';
const STATUS_ACTION = [{ name: 'status', label: t('run.statusAction') }];

/** The time and the score in words, read when they are asked for. */
function statusText(setup: RunSettings): string {
  const { readout } = useRun.getState();
  const status = kindText(setup, 'status', {
    ...readout,
    count: readout.secondsLeft,
  });
  const more = controlsOf(setup).spokenStatus?.(readout);
  return more ? `${status} ${more}` : status;
}

export interface FieldHandle {
  clear(): void;
}

interface Props {
  setup: RunSettings;
  ref?: Ref<FieldHandle>;
}

export function CallField({ setup, ref }: Props): ReactElement {
  const enter = useRun((state) => state.enter);
  const stop = useRun((state) => state.stop);
  const input = useRef<TextInput>(null);
  const submittedAtMs = useRef(-Infinity);
  const { field, insert, take, selectAll } = useTyping();
  useImperativeHandle(ref, () => ({ clear: take }), [take]);
  const [touch] = useState(isTouchDevice);
  const cramped = useCramped();
  const { say, region } = useSpeech();
  const sayStatus = (): void => say(statusText(setup));
  useSpokenVerdicts(setup, say);
  const { FieldLine, extraKeys, keyEntry, refusalOf } = controlsOf(setup);
  const awaitsExchange = useRun(({ readout }) =>
    controlsOf(setup).awaitsExchange?.(readout, setup),
  );

  const focus = (): void => input.current?.focus();
  const [refused, setRefused] = useState<string>();
  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setRefused(undefined), REFUSAL_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  /** Says why. Text that only came too soon can be entered again, or typed over. */
  function showRefusal({ text, clearsField }: KeyEntry): void {
    const refusal = refusalOf?.(text, setup);
    if (refusal) say(refusal.text);
    if (refusal?.isTooSoon && clearsField) selectAll();
  }

  function enterByKey(entry: KeyEntry): void {
    const taken = enter(entry.text);
    if (!taken) showRefusal(entry);
    else if (entry.clearsField) take();
    setRefused(taken ? undefined : entry.text);
  }

  useRunKeys({ focus, insert }, (key) => {
    const entry = keyEntry?.(key, field.value ?? '');
    if (entry) return () => enterByKey(entry);
    if (key === 'Tab' && awaitsExchange) return () => insert(' ');
    return { Escape: take, F9: sayStatus, F10: stop }[key];
  });

  function onKey(key: string): void {
    insert(key);
    focus();
  }

  function submit(): void {
    const typed = take();
    const soon = Date.now() - submittedAtMs.current < KEY_UP_WITHIN_MS;
    submittedAtMs.current = Date.now();
    if (Platform.OS === 'android' && soon && !typed) return;
    setRefused(undefined);
    if (!enter(typed) && typed.trim()) {
      insert(typed);
      showRefusal({ text: typed, clearsField: true });
    }
    focus();
  }

  return (
    <View style={styles.zone} onMagicTap={sayStatus}>
      {FieldLine && (
        <FieldLine
          id={LINE_ID}
          typed={field.value ?? ''}
          setup={setup}
          refused={refused}
        />
      )}
      <View style={[layout.row, styles.entry]}>
        <TextInput
          {...CALLSIGN_INPUT}
          maxLength={MAX_TYPED_LENGTH}
          ref={input}
          {...field}
          onSubmitEditing={submit}
          {...NO_SUGGESTIONS}
          accessibilityActions={STATUS_ACTION}
          onAccessibilityAction={sayStatus}
          autoFocus
          // Phones read the first of these two, and the web the second.
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="send"
          keyboardAppearance="dark"
          aria-label={t('run.field')}
          aria-describedby={
            FieldLine ? LINE_ID : touch ? undefined : 'run-keys'
          }
          placeholder={t(awaitsExchange ? 'onAir.exchange' : 'run.field')}
          placeholderTextColor={tint.muted}
          selectionColor={tint.action}
          maxFontSizeMultiplier={1.3}
          style={[styles.field, cramped && styles.cramped]}
          testID="call-input"
        />
        <RoundButton
          icon="return-down-back"
          label={t('run.submit')}
          onPress={submit}
          filled
        />
      </View>
      {touch ? (
        <DigitRow onKey={onKey} extraKeys={extraKeys} />
      ) : (
        <Words as="caption" tone="muted" centred id="run-keys">
          {t('run.keys', { context: setup.mode })}
        </Words>
      )}
      {region}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { gap: space(2), paddingBottom: space(2) },
  entry: { paddingHorizontal: space(3) },
  cramped: { paddingHorizontal: space(2), fontSize: 16, letterSpacing: 0 },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space(4),
    borderWidth: 2,
    borderColor: tint.action,
    borderRadius: corner.card,
    backgroundColor: tint.sunken,
    color: tint.text,
    fontFamily: CALL_FONT,
    fontSize: 24,
    letterSpacing: 2,
    // On Android this style makes some keyboards repeat what was typed.
    ...Platform.select({
      web: { textTransform: 'uppercase', outlineColor: tint.action },
    }),
  },
});
