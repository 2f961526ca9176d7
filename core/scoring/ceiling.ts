import {
  CALLER_GAIN_DB,
  CALLER_WPM,
  REPLACEMENT_GAP_MS,
  WPM_VARIATION,
} from '@/constants/rules';
import { sendLengthMs } from '@/core/morse/timing';
import { impairmentSum, type Setup } from '@/core/settings';

import { awardFor } from './points';

/** No callsign, having three characters and a digit, is quicker to send. */
const QUICKEST_CALL = 'E5E';

/**
 * A total that no run of this setup can pass: every caller is as fast, weak
 * and brief as can be, and is copied at once.
 */
export function highestPossibleTotal(setup: Setup): number {
  const wpm = Math.min(setup.baseWpm + WPM_VARIATION, CALLER_WPM.max);
  const turnMs = sendLengthMs(QUICKEST_CALL, wpm) + REPLACEMENT_GAP_MS.min;
  const turns = 1 + Math.ceil((setup.runLengthSec * 1000) / turnMs);
  const { points } = awardFor({
    wpm,
    gainDb: CALLER_GAIN_DB.min,
    activeCallers: setup.callers,
    impairments: impairmentSum(setup),
    wrongAttempts: 0,
  });
  return setup.callers * turns * points;
}
