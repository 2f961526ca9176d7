import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { bestOf } from '@/core/bests/group';
import type { Tape } from '@/core/tape/tape';
import { useStack } from '@/hooks/routes';
import { useTapeHistory } from '@/hooks/useTape';
import { t } from '@/i18n';
import { setupTitle } from '@/i18n/format';
import { useOperator } from '@/store/useAccount';
import { layout } from '@/theme/look';

import { tapeLink } from './tapeLink';
import { tapeTitle } from './tapeTitle';

interface Props {
  tape: Tape;
  name?: string;
  /** Takes the place of what the tape is called elsewhere. */
  title?: string;
}

/** Opens a tape's page, and shows the operator's result once it has been heard. */
export function TapeRow({ tape, name = '', title }: Props): ReactElement {
  const stack = useStack();
  const { heard, index } = useTapeHistory(tape).data ?? {};
  const operator = useOperator();
  const own = index?.runs.filter(({ owner }) => owner === operator);
  const count = bestOf(own ?? [])?.figure;
  return (
    <Tap
      onPress={() => stack.navigate('Tape', tapeLink(tape.code, name))}
      style={layout.row}
    >
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Words as="heading" tone="action">
            {title ?? tapeTitle(tape, name)}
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
