import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';

import { Column } from '@/components/common/Column';
import { MutedNotice } from '@/components/common/SoundNotices';
import { KEEPS_FOCUS } from '@/components/common/webProps';
import { controlsOf } from '@/components/kinds/controlsOf';
import type { RunStart } from '@/core/run';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useWide } from '@/hooks/useWidth';
import { isTouchDevice } from '@/services/device/touch';
import { layout, space } from '@/theme/look';

import { CallField } from './CallField';
import { LowHeader, RunHeader } from './RunHeader';
import { RunLog } from './RunLog';
import { ScoreCard } from './ScoreCard';
import { Shake } from './VerdictEffects';

/** The height that the header, the card and the field need. */
const NEEDED_HEIGHT = 280;
/** A low room this wide has the field beside the rest, as a phone on its side does. */
const BESIDE_FROM = 540;

type Room = 'ample' | 'low' | 'lowAndLong';

function roomIn({ width, height }: LayoutRectangle, panelHeight: number): Room {
  if (height >= NEEDED_HEIGHT + panelHeight) return 'ample';
  return width >= BESIDE_FROM ? 'lowAndLong' : 'low';
}

/**
 * A run in progress: the header, the score card, and the field just under it.
 * However little a keyboard leaves, the field stays in view and the rest scrolls.
 */
export function RunInProgress({ start }: { start: RunStart }): ReactElement {
  const { setup } = start;
  const { Panel, panelHeight = 0 } = controlsOf(setup);
  const [room, setRoom] = useState<Room>('ample');
  const beside = room === 'lowAndLong';
  const logShown = useWide() && !beside;
  const card = <ScoreCard start={start} />;
  return (
    <View style={layout.fill} {...KEEPS_FOCUS}>
      <Column clearsBottom={!useKeyboardShown()} wide={logShown || beside}>
        <View
          style={[styles.row, logShown && styles.desk]}
          onLayout={({ nativeEvent }) =>
            setRoom(roomIn(nativeEvent.layout, panelHeight))
          }
        >
          <View style={beside ? styles.row : styles.main}>
            <ScrollView
              keyboardShouldPersistTaps="always"
              style={
                beside
                  ? layout.fill
                  : !isTouchDevice() && !logShown && styles.short
              }
              contentContainerStyle={layout.grow}
            >
              {room === 'ample' ? <RunHeader /> : <LowHeader>{card}</LowHeader>}
              <View
                style={[styles.centre, room === 'ample' && styles.withCard]}
              >
                <MutedNotice />
                {room === 'ample' && card}
              </View>
              {Panel && <Panel setup={setup} />}
            </ScrollView>
            <View style={beside && styles.side}>
              <Shake>
                <CallField setup={setup} />
              </Shake>
            </View>
          </View>
          {logShown && <RunLog setup={setup} />}
        </View>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  desk: { maxHeight: 700, marginVertical: 'auto' },
  main: { flex: 3 },
  side: { flex: 1, paddingTop: space(2) },
  centre: { flexGrow: 1, gap: space(2), paddingHorizontal: space(3) },
  withCard: { paddingVertical: space(2) },
  /** With no soft keyboard to sit on, the field stays up beside the figures. */
  short: { maxHeight: 520 },
});
