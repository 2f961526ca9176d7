import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Tape } from '@/core/tape/tape';
import { t } from '@/i18n';
import { setupDetail, setupTitle } from '@/i18n/format';

import { ShareButton } from './ShareButton';
import { invitationText, tapeName } from './tapeText';

interface Props {
  tape: Tape;
  heard: boolean;
}

/** What a tape is, how it is played, and the way to pass it on. */
export function TapeCard({ tape, heard }: Props): ReactElement {
  return (
    <Card>
      <View>
        <Words as="heading">{tapeName(tape)}</Words>
        <Words as="strong" tone="secondary">
          {setupTitle(tape.recipe)}
        </Words>
        <Words as="small" tone="muted">
          {setupDetail(tape.recipe)}
        </Words>
        <Words as="small" tone="muted" selectable testID="tape-code">
          {t('tape.message.code', { code: tape.code })}
        </Words>
      </View>
      <Words as="small" tone="secondary">
        {`${t('tape.how')} ${t(heard ? 'tape.heardBefore' : 'tape.firstCounts')}`}
      </Words>
      <ShareButton label={t('tape.share')} text={invitationText(tape)} />
    </Card>
  );
}
