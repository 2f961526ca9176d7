import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { ALGO_VERSION } from '@/constants/rules';
import type { Listed } from '@/core/bests/listing';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import {
  dayText,
  dotted,
  listeningText,
  setupDetail,
  setupTitle,
} from '@/i18n/format';
import { layout } from '@/theme/look';

export function SetupRow({ summary }: { summary: Listed }): ReactElement {
  const stack = useStack();
  const { algoVersion, setupSignature, setup, best, runCount } = summary;
  const comparable = algoVersion === ALGO_VERSION;
  return (
    <Tap
      onPress={() => stack.navigate('Setup', { algoVersion, setupSignature })}
      style={[cardStyles.card, cardStyles.listed, layout.row]}
      testID="bests-row"
    >
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Words
            as={best ? 'display' : 'strong'}
            tone={best && comparable ? 'gold' : 'muted'}
          >
            {best ? best.total : t('bests.noComplete')}
          </Words>
          <Words as="small" tone="muted">
            {dotted(
              dayText(best?.startedAt ?? summary.lastPlayedAt),
              t('common.runs', { count: runCount }),
            )}
          </Words>
        </View>
        <Words as="strong">{setupTitle(setup)}</Words>
        <Words as="small" tone="secondary">
          {setupDetail(setup)}
        </Words>
        <Words as="small" tone="muted">
          {dotted(
            !!best && listeningText(best),
            !comparable && t('common.notComparable'),
          )}
        </Words>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tap>
  );
}
