import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { CALLSIGN_INPUT } from '@/components/common/callsignInput';
import { RoundButton } from '@/components/common/RoundButton';
import type { Feedback } from '@/hooks/useEntry';
import { useTyping } from '@/hooks/useTyping';
import { t } from '@/i18n';
import { isTouchDevice } from '@/services/device/touch';
import { CALL_FONT, corner, layout, space, tint } from '@/theme/look';

import { DigitRow } from './DigitRow';

const SHAKE = [-9, 9, -6, 6, 0];

/** Shakes at a wrong entry, unless the system asks for reduced motion. */
function useShake(
  feedback: Feedback | null,
): ReturnType<typeof useAnimatedStyle> {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!feedback || feedback.kind === 'copied') return;
    offset.set(
      withSequence(...SHAKE.map((x) => withTiming(x, { duration: 50 }))),
    );
  }, [feedback, offset]);
  return useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
}

interface Props {
  feedback: Feedback | null;
  onSubmit: (typed: string) => void;
  onEscape: () => void;
}

export function CallField({
  feedback,
  onSubmit,
  onEscape,
}: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const { field, insert, clear } = useTyping();
  const shaking = useShake(feedback);

  const onKey = useCallback(
    (key: string) => {
      insert(key);
      input.current?.focus();
    },
    [insert],
  );

  function submit(typed: string): void {
    onSubmit(typed);
    clear();
    input.current?.focus();
  }

  return (
    <View style={styles.zone}>
      <Animated.View style={[layout.row, styles.entry, shaking]}>
        <TextInput
          {...CALLSIGN_INPUT}
          ref={input}
          {...field}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
          onKeyPress={({ nativeEvent }) =>
            nativeEvent.key === 'Escape' && onEscape()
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
          onPress={() => submit(field.value)}
          filled
        />
      </Animated.View>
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
