import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import { HEARING_SEC } from '@/core/tape/hearing';
import type { Tape } from '@/core/tape/tape';
import { useCallCount } from '@/hooks/useTape';
import { t } from '@/i18n';
import { callsText, dotted, setupDetail, setupTitle } from '@/i18n/format';
import { hasServer } from '@/services/api/server';
import { useOperator } from '@/store/useAccount';
import { layout } from '@/theme/look';

import { PlayingAs } from './PlayingAs';
import { RenameTape } from './RenameTape';
import { ShareButton } from './ShareButton';
import { invitationText } from './tapeText';
import { tapeTitle } from './tapeTitle';

interface Props {
  tape: Tape;
  name: string;
  heard: boolean;
}

/** What a tape is, how it is played, and the way to pass it on. */
export function TapeCard({ tape, name, heard }: Props): ReactElement {
  const calls = useCallCount(tape);
  const isGuest = useOperator() === null;
  return (
    <Card>
      <View>
        <View style={layout.row}>
          <Words as="heading" style={layout.fill} testID="tape-title">
            {tapeTitle(tape, name)}
          </Words>
          {!tape.daily && <RenameTape code={tape.code} name={name} />}
        </View>
        <Words as="strong" tone="secondary">
          {setupTitle(tape.recipe)}
        </Words>
        <Words as="small" tone="secondary">
          {dotted(!!calls && callsText(calls), setupDetail(tape.recipe))}
        </Words>
      </View>
      {hasServer && <PlayingAs />}
      <View style={layout.row}>
        <Icon name="ear-outline" tone={heard ? 'muted' : 'warning'} />
        <Words as="small" style={layout.fill} testID="tape-hearing">
          {t(heard ? 'tape.hearing.later' : 'tape.hearing.first', {
            seconds: HEARING_SEC,
            context: hasServer && isGuest ? 'guest' : undefined,
          })}
        </Words>
      </View>
      {!heard && (
        <Words as="small" tone="secondary">
          {t('tape.how')}
        </Words>
      )}
      <View>
        <ShareButton
          label={t('tape.share')}
          text={invitationText(tape, name)}
        />
        <Words as="caption" tone="muted" centred selectable testID="tape-code">
          {t('tape.message.code', { code: tape.code })}
        </Words>
      </View>
    </Card>
  );
}
