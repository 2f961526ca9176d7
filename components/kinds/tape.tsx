import type { ReactElement } from 'react';

import { Pill } from '@/components/common/Pill';
import type { CallerLines } from '@/components/review/CallerRow';
import { MissFacts } from '@/components/review/MissFacts';
import { OthersCopied } from '@/components/tape/OthersCopied';
import { TapeResult } from '@/components/tape/TapeResult';
import type { Listed } from '@/core/bests/listing';
import { isOpenTo } from '@/core/publishing';
import { HEARING_SEC, isFirstHearing, isHearing } from '@/core/tape/hearing';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';

import { listsWith, pileup } from './pileup';
import type { KindView } from './view';

/** A tape's page has both its runs and its board. */
const openPage: KindView['openGroup'] = (stack, { setup }) =>
  stack.navigate('Tape', { code: setup.tape ?? '' }, { pop: true });

function GroupButton({ group }: { group: Listed }): ReactElement {
  const stack = useStack();
  return (
    <Pill
      label={t('setup.openTape')}
      onPress={() => openPage(stack, group)}
      filled
      large
    />
  );
}

const TapeLines: CallerLines = ({ run, caller }) => (
  <>
    <OthersCopied run={run} call={caller.call} />
    <MissFacts run={run} caller={caller} />
  </>
);

export const tape: KindView = {
  ...pileup,
  Ranking: undefined,
  Points: undefined,
  Actions: TapeResult,
  listsOf: listsWith(TapeLines),
  rowTestID: 'tape-row',
  openGroup: openPage,
  GroupButton,
  deletionText: (run) => (isFirstHearing(run) ? t('tape.staysHeard') : ''),
  openBoard: (stack, { setup }) =>
    stack.navigate(
      'Tape',
      { code: setup.tape ?? '', show: 'board' },
      { pop: true },
    ),
  whyHidden(run, operator) {
    if (!isHearing(run))
      return t('tape.hidden.noHearing', { seconds: HEARING_SEC });
    return isOpenTo(run, operator) ? null : t('tape.hidden.otherOwner');
  },
};
