import { OthersCopied } from '@/components/tape/OthersCopied';
import { TapeResult } from '@/components/tape/TapeResult';
import { countsFor, HEARING_SEC, isHearing } from '@/core/tape/hearing';
import { t } from '@/i18n';

import { pileup } from './pileup';
import type { KindView } from './view';

/** A tape's page has both its runs and its board. */
const openPage: KindView['openGroup'] = (stack, { setup }) =>
  stack.navigate('Tape', { code: setup.tape ?? '' }, { pop: true });

export const tape: KindView = {
  ...pileup,
  Ranking: undefined,
  Cards: undefined,
  Actions: TapeResult,
  CallerLine: OthersCopied,
  rowTestID: 'tape-row',
  openGroup: openPage,
  openBoard: openPage,
  whyHidden(run, operator) {
    if (!isHearing(run))
      return t('tape.hidden.noHearing', { seconds: HEARING_SEC });
    return countsFor(run, operator) ? null : t('tape.hidden.otherOwner');
  },
};
