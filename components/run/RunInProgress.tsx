import { useRef, useState, type ReactElement } from 'react';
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
import { layout, space } from '@/theme/look';

import { BandPicture } from './BandPicture';
import { CallField, type FieldHandle } from './CallField';
import { LowHeader, RunHeader } from './RunHeader';
import { RunLog } from './RunLog';
import { ScoreCard } from './ScoreCard';
import { SELF_CONTAINED } from './selfContained';
import { Shake } from './VerdictEffects';

/** The height that the header, the card and the field need. */
const NEEDED_HEIGHT = 320;
/** A low room this wide has the field beside the rest, as a phone on its side does. */
const BESIDE_FROM = 540;

type Room = 'ample' | 'low' | 'lowAndLong';

function roomIn({ width, height }: LayoutRectangle, panelHeight: number): Room {
  if (height >= NEEDED_HEIGHT + panelHeight) return 'ample';
  return width >= BESIDE_FROM ? 'lowAndLong' : 'low';
}

/**
 * A run in progress: the header, the band, the score card, and the field just under it.
 * However little a keyboard leaves, the field stays in view and the rest scrolls.
 */
export function RunInProgress({ start }: { start: RunStart }): ReactElement {
  const { setup } = start;
  const { Panel, panelHeight = 0 } = controlsOf(setup);
  const [room, setRoom] = useState<Room>('ample');
  const beside = room === 'lowAndLong';
  const logShown = useWide() && !beside;
  const field = useRef<FieldHandle>(null);
  const clearField = (): void => field.current?.clear();
  const low = room !== 'ample';
  const card = <ScoreCard start={start} low={low} logShown={logShown} />;
  return (
    <View style={SELF_CONTAINED} {...KEEPS_FOCUS}>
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
              style={layout.fill}
              contentContainerStyle={[styles.parts, low && styles.lowParts]}
            >
              {low ? <LowHeader>{card}</LowHeader> : <RunHeader />}
              <BandPicture setup={setup} />
              <View style={styles.cards}>
                <MutedNotice />
                {!low && card}
              </View>
              {Panel && <Panel setup={setup} clearField={clearField} />}
            </ScrollView>
            <View style={beside && styles.side}>
              <Shake>
                <CallField setup={setup} ref={field} />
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
  desk: { maxHeight: 760, marginVertical: 'auto' },
  main: { flex: 3 },
  side: { flex: 1, paddingTop: space(2) },
  parts: { flexGrow: 1, gap: space(2), paddingBottom: space(2) },
  lowParts: { gap: space(1), paddingBottom: space(1) },
  cards: { gap: space(2), paddingHorizontal: space(3) },
});
