import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Setup } from '@/core/settings';
import type { Feedback } from '@/hooks/useEntry';
import { useStanding } from '@/hooks/useHistory';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';
import { corner, layout, tint } from '@/theme/look';

import { VerdictLine } from './VerdictLine';

/** Below this height, as above a small phone's keyboard, all goes in one row. */
const ROOMY = 170;

/** A fade is not motion, so it stays when motion is reduced. */
const FADE = { duration: 450, reduceMotion: ReduceMotion.Never };

function Flash({ feedback }: { feedback: Feedback | null }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (!feedback) return;
    opacity.set(1);
    opacity.set(withTiming(0, FADE));
  }, [feedback, opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor =
    feedback?.kind === 'copied' ? tint.rightWash : tint.wrongWash;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.flash,
        { backgroundColor },
        fading,
      ]}
    />
  );
}

interface Props {
  setup: Setup;
  feedback: Feedback | null;
}

export function ScoreCard({ setup, feedback }: Props): ReactElement {
  const score = useRun(({ readout }) => readout.score);
  const total = useStanding(setup).data?.best?.total;
  const [roomy, setRoomy] = useState(true);
  const beaten = total !== undefined && score > total;
  return (
    <Card
      style={[layout.fill, styles.card, !roomy && styles.cramped]}
      onLayout={({ nativeEvent }) =>
        setRoomy(nativeEvent.layout.height >= ROOMY)
      }
    >
      <Flash feedback={feedback} />
      <View accessible style={roomy && layout.centre}>
        {roomy && (
          <Words as="label" tone="muted">
            {t('run.score')}
          </Words>
        )}
        <Words
          as={roomy ? 'hero' : 'display'}
          tone={beaten ? 'gold' : 'text'}
          testID="score"
        >
          {score}
        </Words>
        {total !== undefined && (
          <Words as={roomy ? 'small' : 'caption'} tone="muted">
            {t(beaten ? 'run.beaten' : 'run.toBeat', { total })}
          </Words>
        )}
      </View>
      <VerdictLine feedback={feedback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 0,
    overflow: 'hidden',
  },
  cramped: { flexDirection: 'row', justifyContent: 'space-between' },
  flash: { borderRadius: corner.card },
});
