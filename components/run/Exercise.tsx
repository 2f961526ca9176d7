import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/common/Column';
import { MutedNotice } from '@/components/common/SoundNotices';
import { KEEPS_FOCUS } from '@/components/common/webProps';
import type { Setup } from '@/core/settings';
import { useEntry } from '@/hooks/useEntry';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useRun } from '@/store/useRun';
import { layout, space } from '@/theme/look';

import { CallField } from './CallField';
import { RunHeader } from './RunHeader';
import { ScoreCard } from './ScoreCard';

/** A run in progress: header, score and input, each pinned in its zone. */
export function Exercise({ setup }: { setup: Setup }): ReactElement {
  const { feedback, submit } = useEntry();
  const stop = useRun((state) => state.stop);
  return (
    <View style={layout.fill} {...KEEPS_FOCUS}>
      <Column clearsBottom={!useKeyboardShown()}>
        <RunHeader lengthSec={setup.runLengthSec} />
        <View style={styles.centre}>
          <MutedNotice />
          <ScoreCard setup={setup} feedback={feedback} />
        </View>
        <CallField feedback={feedback} onSubmit={submit} onEscape={stop} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    justifyContent: 'center',
    gap: space(2),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
  },
});
