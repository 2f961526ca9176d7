import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { CallerResult } from '@/core/run';
import type { Replay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { dotted, signedText, spelled } from '@/i18n/format';
import { layout } from '@/theme/look';

import { ReplayPanel } from './ReplayPanel';
import { TypedAgainst } from './TypedAgainst';

const TONES = { copied: 'right', missed: 'wrong', cutOff: 'muted' } as const;

interface Props {
  caller: CallerResult;
  replay: Replay;
}

export function CallerRow({ caller, replay }: Props): ReactElement {
  const { call, wpm, pitchHz, gainDb, points, wrongAttempts } = caller;
  const open = replay.choice?.caller.call === call;
  const status = caller.cutOff ? 'cutOff' : caller.status;
  const result =
    t(`review.status.${status}`) + (points > 0 ? ` +${points}` : '');
  const signal = dotted(
    t('common.wpm', { wpm }),
    t('common.hz', { hz: pitchHz }),
    t('common.db', { db: signedText(gainDb) }),
    wrongAttempts > 0 && t('review.wrongAttempts', { count: wrongAttempts }),
  );
  return (
    <Card
      style={[cardStyles.listed, open && cardStyles.neon]}
      testID="review-row"
    >
      <Tap
        // In a browser a control's name must hold its visible words.
        aria-label={Platform.select({
          native: `${spelled(call)}, ${result}, ${signal}`,
        })}
        aria-expanded={open}
        onPress={() => replay.toggle(caller)}
        style={layout.row}
      >
        <Icon
          name={open ? 'chevron-up-circle-outline' : 'play-circle-outline'}
          size={28}
        />
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Words as="call">{call}</Words>
            <Words as="strong" tone={TONES[status]}>
              {result}
            </Words>
          </View>
          <Words as="small" tone="muted">
            {signal}
          </Words>
        </View>
      </Tap>
      {[...new Set(caller.wrongTexts)].map((text) => (
        <TypedAgainst key={text} call={call} text={text} />
      ))}
      {open && <ReplayPanel {...replay} />}
    </Card>
  );
}
