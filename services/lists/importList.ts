import {
  ListRefused,
  MAX_LIST_BYTES,
  MAX_LIST_NAME_LENGTH,
} from '@/core/calls/ownList';
import type { FoundCalls } from '@/core/calls/readCalls';
import { t } from '@/i18n';
import { pickFile } from '@/services/device/files';

import { betweenFrames } from './betweenFrames';

/** Calls that have been read and not yet saved. */
export interface ListDraft extends FoundCalls {
  /** A name to suggest. */
  name: string;
  /** Reads the same table again, taking the columns of these indexes. */
  withColumns(chosen: readonly number[]): Promise<ListDraft>;
}

async function draftOf(
  name: string,
  input: string | Uint8Array,
  columns?: readonly number[],
): Promise<ListDraft> {
  // Few visits import a list, so the reader is not in a browser's first load.
  const { readCalls } = await import('@/core/calls/readCalls');
  return {
    ...(await betweenFrames(readCalls(input, columns))),
    name,
    withColumns: (chosen) => draftOf(name, input, chosen),
  };
}

export const readPastedList = (text: string): Promise<ListDraft> =>
  draftOf(t('lists.pastedName'), text);

/** Asks for a file and reads it. The result is null if the operator cancels. */
export async function readPickedList(): Promise<ListDraft | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_LIST_BYTES) throw new ListRefused('tooLarge');
  const name = file.name.replace(/(.)\.\w+$/, '$1');
  return draftOf(name.slice(0, MAX_LIST_NAME_LENGTH), await file.bytes());
}
