import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { bestOf } from '@/core/bests/group';
import { dailyTape } from '@/core/tape/daily';
import type { DailySpeed } from '@/core/tape/tape';
import { useStack } from '@/hooks/routes';
import { useTapeHistory } from '@/hooks/useTape';
import { t } from '@/i18n';
import { setupTitle } from '@/i18n/format';
import { layout } from '@/theme/look';

interface Props {
  day: string;
  speed: DailySpeed;
}

/** One of a day's tapes, with its result once it has been heard. */
export function DailyRow({ day, speed }: Props): ReactElement {
  const stack = useStack();
  const tape = dailyTape(day, speed);
  const { heard, index } = useTapeHistory(tape).data ?? {};
  const count = bestOf(index?.runs ?? [])?.total;
  return (
    <Tap
      onPress={() => stack.navigate('Tape', { code: tape.code })}
      style={layout.row}
    >
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Words as="heading" tone="action">
            {t(`tape.speed.${speed}`)}
          </Words>
          {heard && (
            <Words as="strong" tone={count ? 'gold' : 'muted'}>
              {count ? t('tape.copied', { count }) : t('tape.heard')}
            </Words>
          )}
        </View>
        <Words as="small" tone="secondary">
          {setupTitle(tape.recipe)}
        </Words>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tap>
  );
}
