import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { Send } from '@/core/pileup/send';
import type { CallerResult, Run } from '@/core/run';
import { heardHz } from '@/core/signal/toneCentre';
import type { Replay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { dotted, signedText, spelled } from '@/i18n/format';
import { corner, layout, space, tint, type Tint } from '@/theme/look';

import { ReplayPanel } from './ReplayPanel';
import { Spelled } from './Spelled';

/** What Review gives to each row that can be played. */
export interface RowProps {
  run: Run;
  replay: Replay;
  /** Gives the row's height once its replay controls are in it. */
  onOpened?: (height: number) => void;
}

interface Props extends RowProps {
  caller: CallerResult;
  result: string;
  tone: Tint;
  /** What a tap plays, if not the caller's sends one at a time. */
  passage?: Send[];
  /** It is shown over the replay controls. */
  whenOpen?: ReactNode;
  children: ReactNode;
}

/** A station with its result and its signal. A tap opens it and plays it. */
export function StationRow(props: Props): ReactElement {
  const { caller, run, replay, result, onOpened } = props;
  const { call, wpm, pitchHz, gainDb, wrongAttempts } = caller;
  const open = replay.choice?.caller.call === call;
  const signal = dotted(
    t('common.wpm', { wpm }),
    t('common.hz', { hz: heardHz(pitchHz, run.setup) }),
    t('common.db', { db: signedText(gainDb) }),
    wrongAttempts > 0 && t('review.wrongAttempts', { count: wrongAttempts }),
  );
  return (
    <Card
      style={[styles.card, open && styles.open]}
      onLayout={({ nativeEvent }) =>
        open && onOpened?.(nativeEvent.layout.height)
      }
      testID="review-row"
    >
      <Tap
        // A browser makes the name from what is inside.
        aria-label={Platform.select({
          native: `${spelled(call)}, ${result}, ${signal}`,
        })}
        accessibilityHint={t('review.replayHint')}
        aria-expanded={open}
        onPress={() => replay.toggle(caller, props.passage)}
        style={[layout.row, styles.padded]}
      >
        <Icon
          name={open ? 'chevron-up-circle-outline' : 'play-circle-outline'}
          size={24}
        />
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Spelled as="call">{call}</Spelled>
            <Words as="strong" tone={props.tone}>
              {result}
            </Words>
          </View>
          <Words as="caption" tone="muted">
            {signal}
          </Words>
          {props.children}
        </View>
      </Tap>
      {open && (
        <View style={[layout.stack, styles.padded]}>
          {props.whenOpen}
          <ReplayPanel {...replay} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 0,
    gap: 0,
    marginBottom: space(1),
    borderRadius: corner.small,
  },
  open: { borderColor: tint.action },
  padded: { paddingHorizontal: space(3), paddingVertical: space(2) },
});
