import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import { fateOf } from '@/core/review/figures';
import type { CallerResult, Run } from '@/core/run';
import { heardHz } from '@/core/signal/toneCentre';
import type { Replay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { dotted, kindText, signedText, spelled } from '@/i18n/format';
import { corner, layout, space, tint } from '@/theme/look';

import { MissFacts } from './MissFacts';
import { ReplayPanel } from './ReplayPanel';
import { Spelled } from './Spelled';
import { TypedAgainst } from './TypedAgainst';

const TONES = {
  copied: 'right',
  missed: 'wrong',
  cutOff: 'muted',
  notWorked: 'muted',
} as const;

interface Props {
  caller: CallerResult;
  run: Run;
  replay: Replay;
  /** Gives the row's height once its replay controls are in it. */
  onOpened?: (height: number) => void;
}

export function CallerRow({
  caller,
  run,
  replay,
  onOpened,
}: Props): ReactElement {
  const { call, wpm, pitchHz, gainDb, points, wrongAttempts } = caller;
  const open = replay.choice?.caller.call === call;
  const status = fateOf(caller);
  const { CallerLine } = viewOf(run.setup);
  const result =
    status === 'copied'
      ? kindText(run.setup, status, { points, context: 'listed' })
      : t(`review.status.${status}`);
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
        onPress={() => replay.toggle(caller)}
        style={[layout.row, styles.padded]}
      >
        <Icon
          name={open ? 'chevron-up-circle-outline' : 'play-circle-outline'}
          size={24}
        />
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Spelled as="call">{call}</Spelled>
            <Words as="strong" tone={TONES[status]}>
              {result}
            </Words>
          </View>
          <Words as="caption" tone="muted">
            {signal}
          </Words>
          {CallerLine && <CallerLine run={run} call={call} />}
          {status === 'missed' && <MissFacts caller={caller} run={run} />}
          {[...new Set(caller.wrongTexts)].map((text) => (
            <TypedAgainst key={text} call={call} text={text} />
          ))}
        </View>
      </Tap>
      {open && (
        <View style={[layout.stack, styles.padded]}>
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
