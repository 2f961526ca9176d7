import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/common/Column';
import { MutedNotice } from '@/components/common/SoundNotices';
import { KEEPS_FOCUS } from '@/components/common/webProps';
import type { RunStart } from '@/core/run';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { isTouchDevice } from '@/services/device/touch';
import { layout, space } from '@/theme/look';

import { CallField } from './CallField';
import { RunHeader } from './RunHeader';
import { ScoreCard } from './ScoreCard';
import { Shake } from './VerdictEffects';

/** A run in progress: the header, the score card, and the field just under it. */
export function Exercise({ start }: { start: RunStart }): ReactElement {
  return (
    <View style={layout.fill} {...KEEPS_FOCUS}>
      <Column clearsBottom={!useKeyboardShown()}>
        <RunHeader />
        <View style={[styles.centre, !isTouchDevice() && styles.short]}>
          <MutedNotice />
          <ScoreCard start={start} />
        </View>
        <Shake>
          <CallField setup={start.setup} />
        </Shake>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    gap: space(2),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
  },
  /** With no soft keyboard to sit on, the field stays up beside the figures. */
  short: { maxHeight: 300 },
});
