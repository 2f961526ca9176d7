import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { momentInRun } from '@/components/review/momentInRun';
import { Spelled } from '@/components/review/Spelled';
import { isOwn, type Send } from '@/core/pileup/send';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

interface Props {
  sends: readonly Send[];
}

/** A contact at a glance. A screen reader gets it whole once its row is open. */
export function ShortTranscript({ sends }: Props): ReactElement {
  return (
    <Words as="small" tone="muted" numberOfLines={2} aria-hidden>
      {sends.map((send, i) => [
        i > 0 && ' › ',
        <Words key={i} as="small" tone={isOwn(send) ? 'action' : 'secondary'}>
          {send.text}
        </Words>,
      ])}
    </Words>
  );
}

/** Each message of a contact, with its time and its sender. */
export function FullTranscript({ sends }: Props): ReactElement {
  return (
    <View>
      {sends.map((send, i) => (
        <View key={i} accessible style={layout.row} testID="transcript-line">
          <Words as="caption" tone="muted" style={styles.from}>
            {momentInRun(send.startMs)}{' '}
            {t(isOwn(send) ? 'onAir.you' : 'onAir.them')}
          </Words>
          <Spelled
            as="call"
            tone={isOwn(send) ? 'action' : 'text'}
            calls={send.text.split(' ')}
            style={layout.fill}
          >
            {send.text}
          </Spelled>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ from: { minWidth: space(19) } });
