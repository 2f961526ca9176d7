import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/common/Column';
import { MutedNotice } from '@/components/common/SoundNotices';
import { KEEPS_FOCUS } from '@/components/common/webProps';
import type { FullSetup } from '@/core/settings';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { layout, space } from '@/theme/look';

import { CallField } from './CallField';
import { RunHeader } from './RunHeader';
import { ScoreCard } from './ScoreCard';
import { Shake } from './VerdictEffects';

/** A run in progress: header, score and input, each pinned in its zone. */
export function Exercise({ setup }: { setup: FullSetup }): ReactElement {
  return (
    <View style={layout.fill} {...KEEPS_FOCUS}>
      <Column clearsBottom={!useKeyboardShown()}>
        <RunHeader lengthSec={setup.runLengthSec} />
        <View style={styles.centre}>
          <MutedNotice />
          <ScoreCard setup={setup} />
        </View>
        <Shake>
          <CallField />
        </Shake>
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
