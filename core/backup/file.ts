import * as z from 'zod';

import { CUT_OUT, ItemCutter } from './itemCutter';

/** About 50,000 runs of the default setup. */
export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

const APP = 'morse-pileup-trainer';
const BACKUP_FORMAT = 1;
/** Every backup begins like this, so even one that is cut short is known. */
const OPENING = `{"app":"${APP}"`;

const PIECE_BYTES = 512 * 1024;
/** No run or list is nearly this long, and nor is the rest of a backup. */
const LONGEST_OUTLINE = 20_000_000;
/** This many characters of each end of a file tell what is wrong with it. */
const END_LENGTH = 100;
/** How a zip or gzip file, and JSON in UTF-16, begin when they are read as UTF-8. */
const ARCHIVE = /^(?:PK\x03\x04|\x1F\uFFFD)/;
const UTF16_JSON = /^\uFFFD*\0?\{\0/;

/** The items of each part are checked one by one, so a bad one spoils no other. */
const contentsSchema = z.object({
  backupFormat: z.literal(BACKUP_FORMAT),
  exportedAt: z.iso.datetime({ offset: true }),
  settings: z.record(z.string(), z.unknown()),
  lists: z.array(z.unknown()),
  queue: z.array(z.unknown()),
  runs: z.array(z.unknown()),
});

/** All of a backup but its runs, which are too many to hold at once. */
export type BackupHead = Omit<
  z.infer<typeof contentsSchema>,
  'backupFormat' | 'runs'
>;

/** A file that can be read a piece at a time, and more than once. */
export interface ByteSource {
  size: number;
  slice(from: number, to: number): Promise<Uint8Array>;
}

const labelSchema = z.object({
  app: z.literal(APP),
  backupFormat: z.unknown(),
});

export type BackupFault =
  | 'empty'
  | 'cutShort'
  | 'damaged'
  | 'foreign'
  | 'newer'
  | 'notUtf8'
  | 'zipped'
  | 'tooLarge';

export class BackupRefused extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup was refused: ${fault}`);
  }
}

// A backup is its opening, a line for each run, and its closing.

export function backupOpening(head: BackupHead): string {
  const whole = { app: APP, backupFormat: BACKUP_FORMAT, ...head };
  return `${JSON.stringify(whole).slice(0, -1)},"runs":[`;
}

export const backupLine = (row: object, index: number): string =>
  `${index > 0 ? ',' : ''}\n${JSON.stringify(row)}`;

export const BACKUP_CLOSING = '\n]}\n';

/** Why a file that begins like this is no backup, given the fault that it would have as one. */
function faultIn(first: string, asBackup: BackupFault): BackupFault {
  if (ARCHIVE.test(first)) return 'zipped';
  const start = first.replace(/\s/g, '').slice(0, OPENING.length);
  if (start === '') return 'empty';
  if (UTF16_JSON.test(start)) return 'notUtf8';
  return OPENING.startsWith(start) ? asBackup : 'foreign';
}

function contentsOf(json: unknown): z.infer<typeof contentsSchema> {
  const label = labelSchema.safeParse(json).data;
  if (!label) throw new BackupRefused('foreign');
  if (Number(label.backupFormat) > BACKUP_FORMAT)
    throw new BackupRefused('newer');
  const contents = contentsSchema.safeParse(json).data;
  if (!contents) throw new BackupRefused('damaged');
  return contents;
}

const uncut = (items: unknown[]): unknown[] =>
  items.filter((item) => item !== CUT_OUT);

/**
 * Reads a backup a piece at a time, and hands on each piece's runs with the
 * share of the file that is read. It throws `BackupRefused` with the reason why
 * the file is no backup, which may show only after runs were handed on.
 */
export async function readBackup(
  file: ByteSource,
  onRuns: (runs: unknown[], share: number) => Promise<void>,
): Promise<BackupHead> {
  if (file.size > MAX_BACKUP_BYTES) throw new BackupRefused('tooLarge');
  const opening = await file.slice(0, Math.min(END_LENGTH, file.size));
  // A decoder drops the byte order mark that some editors add.
  const first = new TextDecoder().decode(opening);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const cutter = new ItemCutter(['runs', 'lists']);
  const lists: unknown[] = [];
  let last = '';

  function orRefuse<T>(read: () => T, asBackup: BackupFault): T {
    try {
      return read();
    } catch {
      throw new BackupRefused(faultIn(first, asBackup));
    }
  }

  for (let from = 0; from < file.size; from += PIECE_BYTES) {
    const to = Math.min(from + PIECE_BYTES, file.size);
    const bytes = await file.slice(from, to);
    const piece = orRefuse(
      () => decoder.decode(bytes, { stream: true }),
      'notUtf8',
    );
    last = (last + piece.slice(-END_LENGTH)).slice(-END_LENGTH);
    const found = { runs: [] as unknown[], lists };
    for (const { name, text } of cutter.take(piece))
      found[name].push(orRefuse(() => JSON.parse(text), 'damaged'));
    if (cutter.outline.length > LONGEST_OUTLINE)
      throw new BackupRefused(faultIn(first, 'damaged'));
    await onRuns(found.runs, to / file.size);
  }

  const closed = /\n\s*\]\s*\}\s*$/.test(last);
  const fault = cutter.isOpen && !closed ? 'cutShort' : 'damaged';
  const { runs, ...head } = contentsOf(
    orRefuse(() => JSON.parse(cutter.outline.trim()), fault),
  );
  await onRuns(uncut(runs), 1);
  return { ...head, lists: [...lists, ...uncut(head.lists)] };
}
