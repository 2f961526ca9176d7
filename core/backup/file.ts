import * as z from 'zod';

/** About 50,000 runs of the default setup. */
export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

const APP = 'morse-pileup-trainer';
const BACKUP_FORMAT = 1;
/** Every backup begins like this, so even one that is cut short is known. */
const OPENING = `{"app":"${APP}"`;

/** The items of each part are checked one by one, so a bad one spoils no other. */
const contentsSchema = z.object({
  backupFormat: z.literal(BACKUP_FORMAT),
  exportedAt: z.iso.datetime({ offset: true }),
  settings: z.record(z.string(), z.unknown()),
  lists: z.array(z.unknown()),
  queue: z.array(z.unknown()),
  runs: z.array(z.unknown()),
});
export type BackupContents = z.infer<typeof contentsSchema>;

const labelSchema = z.object({
  app: z.literal(APP),
  backupFormat: z.unknown(),
});

export type BackupFault =
  'empty' | 'cutShort' | 'damaged' | 'foreign' | 'newer';

export class BackupRefused extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup was refused: ${fault}`);
  }
}

/** A backup as JSON, with each run, given as JSON, on a line of its own. */
export function backupText(
  contents: Omit<BackupContents, 'backupFormat' | 'runs'>,
  runTexts: readonly string[],
): string {
  const head = { app: APP, backupFormat: BACKUP_FORMAT, ...contents };
  const unclosed = JSON.stringify(head).slice(0, -1);
  return `${unclosed},"runs":[\n${runTexts.join(',\n')}\n]}\n`;
}

/** Why text that is not JSON is no backup. */
function faultIn(text: string): BackupFault {
  const squeezed = (part: string): string => part.replace(/\s/g, '');
  const start = squeezed(text.slice(0, 100)).slice(0, OPENING.length);
  if (start === '') return 'empty';
  if (!OPENING.startsWith(start)) return 'foreign';
  return /\n\s*\]\s*\}\s*$/.test(text.slice(-100)) ? 'damaged' : 'cutShort';
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefused(faultIn(text));
  }
}

/** Opens a backup, or throws `BackupRefused` with the reason why not. */
export function readBackup(text: string): BackupContents {
  // Trimming also drops the byte order mark that some editors add.
  const json = parse(text.trim());
  const label = labelSchema.safeParse(json).data;
  if (!label) throw new BackupRefused('foreign');
  if (Number(label.backupFormat) > BACKUP_FORMAT)
    throw new BackupRefused('newer');
  const contents = contentsSchema.safeParse(json).data;
  if (!contents) throw new BackupRefused('damaged');
  return contents;
}
