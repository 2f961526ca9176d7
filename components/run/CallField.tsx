import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { RoundButton } from '@/components/common/RoundButton';
import { useTyping } from '@/hooks/useTyping';
import { t } from '@/i18n';
import { isTouchDevice } from '@/services/device/touch';
import { useRun } from '@/store/useRun';
import { CALL_FONT, corner, layout, space, tint } from '@/theme/look';

import { DigitRow } from './DigitRow';

export function CallField(): ReactElement {
  const enter = useRun((state) => state.enter);
  const stop = useRun((state) => state.stop);
  const input = useRef<TextInput>(null);
  const { field, insert, take } = useTyping();

  function onKey(key: string): void {
    insert(key);
    input.current?.focus();
  }

  function submit(): void {
    enter(take());
    input.current?.focus();
  }

  return (
    <View style={styles.zone}>
      <View style={[layout.row, styles.entry]}>
        <TextInput
          {...CALLSIGN_INPUT}
          ref={input}
          {...field}
          onSubmitEditing={submit}
          onKeyPress={({ nativeEvent }) =>
            nativeEvent.key === 'Escape' && stop()
          }
          autoFocus
          // Phones read the first of these two, and the web the second.
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="send"
          keyboardAppearance="dark"
          aria-label={t('run.field')}
          placeholder={t('run.field')}
          placeholderTextColor={tint.muted}
          selectionColor={tint.action}
          maxFontSizeMultiplier={1.3}
          style={styles.field}
          testID="call-input"
        />
        <RoundButton
          icon="return-down-back"
          label={t('run.submit')}
          onPress={submit}
          filled
        />
      </View>
      {isTouchDevice() && <DigitRow onKey={onKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { gap: space(2), paddingBottom: space(2) },
  entry: { paddingHorizontal: space(3) },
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
    // Phones get capitals from the keyboard; this style confuses Android's.
    ...Platform.select({
      web: { textTransform: 'uppercase', outlineColor: tint.action },
    }),
  },
});
