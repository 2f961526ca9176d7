import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { layout } from '@/theme/look';

/** Says whose hearing this will be, since a class may share the device. */
export function PlayingAs(): ReactElement {
  const stack = useStack();
  const profile = useAccount((state) => state.profile);
  const context = profile ? undefined : 'guest';
  const name = profile?.callsign ?? profile?.username;
  return (
    <View style={layout.spread}>
      <Words as="strong" style={{ flexShrink: 1 }} testID="tape-operator">
        {t('tape.playingAs', { name, context })}
      </Words>
      <Pill
        label={t('tape.changeOperator', { context })}
        onPress={() => stack.navigate('Account')}
      />
    </View>
  );
}
