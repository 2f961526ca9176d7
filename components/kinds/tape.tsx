import { OthersCopied } from '@/components/tape/OthersCopied';
import { TapeResult } from '@/components/tape/TapeResult';
import { tapeName } from '@/components/tape/tapeText';
import { readTapeCode } from '@/core/tape/readCode';
import { t } from '@/i18n';
import { setupTitle } from '@/i18n/format';

import { pileup } from './pileup';
import type { KindView } from './view';

/** A tape's page has both its runs and its board. */
const openPage: KindView['openGroup'] = (stack, { setup }) =>
  stack.navigate('Tape', { code: setup.tape ?? '' }, { pop: true });

export const tape: KindView = {
  Headline: pileup.Headline,
  Actions: TapeResult,
  CallerLine: OthersCopied,
  linesFor(setup) {
    const played = readTapeCode(setup.tape ?? '').tape;
    return [
      played?.daily ? tapeName(played) : t('bests.tape', { code: setup.tape }),
      setupTitle(setup),
    ];
  },
  openGroup: openPage,
  openBoard: openPage,
};
