import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { tapeName } from '@/components/tape/tapeText';
import { ALGO_VERSION } from '@/constants/rules';
import type { Listed } from '@/core/bests/listing';
import { isDrill } from '@/core/settings';
import { readTapeCode } from '@/core/tape/readCode';
import { useStack } from '@/hooks/routes';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import {
  dayText,
  dotted,
  listeningText,
  setupDetail,
  setupTitle,
} from '@/i18n/format';
import { layout } from '@/theme/look';

interface Props {
  summary: Listed;
}

/** The date is the one by which the list is sorted under Recent. */
function Row({
  summary: { algoVersion, best, runCount, lastPlayedAt },
  noBest,
  children,
  ...tap
}: Props & {
  noBest: string;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Tap {...tap} style={[cardStyles.card, cardStyles.listed, layout.row]}>
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Words
            as={best ? 'display' : 'strong'}
            tone={best && algoVersion === ALGO_VERSION ? 'gold' : 'muted'}
          >
            {best ? best.total : noBest}
          </Words>
          <Words as="small" tone="muted">
            {t('bests.played', {
              count: runCount,
              date: dayText(lastPlayedAt),
            })}
          </Words>
        </View>
        {children}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tap>
  );
}

export function SetupRow({ summary }: Props): ReactElement {
  const stack = useStack();
  const { algoVersion, setupSignature, setup, best } = summary;
  const listName = useListName(setup);
  const beside = dotted(
    !!best && listeningText(best),
    algoVersion !== ALGO_VERSION && t('common.notComparable'),
  );
  return (
    <Row
      summary={summary}
      noBest={t(isDrill(setup) ? 'bests.drills' : 'bests.noBest')}
      onPress={() => stack.navigate('Setup', { algoVersion, setupSignature })}
      testID="bests-row"
    >
      <Words as="strong">{setupTitle(setup)}</Words>
      <Words as="small" tone="secondary">
        {setupDetail(setup, listName)}
      </Words>
      {beside !== '' && (
        <Words as="small" tone="muted">
          {beside}
        </Words>
      )}
    </Row>
  );
}

export function TapeRow({
  summary,
  code,
}: Props & { code: string }): ReactElement {
  const stack = useStack();
  const { tape } = readTapeCode(code);
  return (
    <Row
      summary={summary}
      noBest={t('bests.notRanked')}
      onPress={() => stack.navigate('Tape', { code })}
      testID="tape-row"
    >
      <Words as="strong">
        {tape?.daily ? tapeName(tape) : t('bests.tape', { code })}
      </Words>
      <Words as="small" tone="secondary">
        {setupTitle(summary.setup)}
      </Words>
    </Row>
  );
}
