import { readFileSync, statSync } from 'node:fs';

import { ListRefused, MAX_LIST_BYTES } from '@/core/calls/ownList';
import { readCalls } from '@/core/calls/readCalls';
import { atOnce } from '@/core/calls/steps';
import { listRefusalText } from '@/i18n/format';
import { userPath } from '@/tools/userPath';

const USAGE = 'Usage: npm run -s calls -- FILE';

function callsOf([given, extra]: string[]): string[] {
  if (!given || extra) throw new Error(USAGE);
  const file = userPath(given);
  if (statSync(file).size > MAX_LIST_BYTES) throw new ListRefused('tooLarge');
  return atOnce(readCalls(readFileSync(file))).calls;
}

try {
  console.log(callsOf(process.argv.slice(2)).join('\n'));
} catch (error) {
  console.error(
    error instanceof ListRefused
      ? listRefusalText(error.reason)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
