import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ListRefused, MAX_LIST_BYTES } from '@/core/calls/ownList';
import { readCalls } from '@/core/calls/readCalls';
import { atOnce } from '@/core/calls/steps';
import { refusalText } from '@/i18n/format';

const USAGE = 'Usage: npm run -s calls -- FILE';

function callsOf([given, extra]: string[]): string[] {
  if (!given || extra) throw new Error(USAGE);
  // npm runs a script in the project's root, and says where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? '', given);
  if (statSync(file).size > MAX_LIST_BYTES) throw new ListRefused('tooLarge');
  return atOnce(readCalls(readFileSync(file))).calls;
}

try {
  console.log(callsOf(process.argv.slice(2)).join('\n'));
} catch (error) {
  console.error(
    error instanceof ListRefused
      ? refusalText(error.reason)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
