import * as z from 'zod';

import type { CopySpeed } from '@/core/progress/copySpeed';
import type { Evidence } from '@/core/progress/evidence';
import type { RunNote } from '@/core/progress/note';
import type { Week } from '@/core/progress/week';
import type { Rows } from '@/services/storage/rows';
import { storedFullSetup } from '@/services/storage/setupRow';

/**
 * Raise this with any change to what is derived from a run or to how it is
 * stored. Rows made by another method are then made again from the runs.
 */
const METHOD = 1;

const WEEK_PREFIX = 'progress:week:';
const NOTES_KEY = 'progress:notes';

/** Lists are stored as text, which Hermes checks far faster than arrays. */
const textList = z.string().transform((text) => (text ? text.split(' ') : []));

const packEvidence = (evidence: Evidence): string => evidence.flat().join(' ');
const evidenceText = z
  .string()
  .regex(/^[\d. ]*$/)
  .transform((text): Evidence => {
    const numbers = text.split(' ').map(Number);
    const evidence: Evidence = [];
    for (let i = 0; i + 2 < numbers.length; i += 3) {
      evidence.push([numbers[i]!, numbers[i + 1]!, numbers[i + 2]!]);
    }
    return evidence;
  });

const speedSchema: z.ZodType<CopySpeed> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('measured'),
    wpm: z.number(),
    marginWpm: z.number(),
  }),
  z.object({ kind: z.enum(['above', 'below']), wpm: z.number() }),
  z.object({ kind: z.literal('tooFew'), sends: z.number() }),
]);

const weekRow = z.object({
  method: z.literal(METHOD),
  monday: z.iso.date(),
  tags: textList,
  incomplete: textList,
  seconds: z.number(),
  evidence: evidenceText,
  speed: speedSchema,
});

const noteSchema: z.ZodType<RunNote> = z.object({
  algoVersion: z.number(),
  setupSignature: z.string(),
  id: z.string(),
  startedAt: z.iso.datetime(),
  setup: storedFullSetup,
  seconds: z.number(),
  total: z.number().nullable(),
  evidence: evidenceText.nullable(),
  missed: textList,
  clean: textList,
  mistyped: textList,
  confusions: z.array(
    z.object({ sent: z.string(), typed: z.string(), count: z.number() }),
  ),
});

const notesRow = z.object({
  method: z.literal(METHOD),
  notes: z.array(noteSchema),
});

/**
 * What progress keeps between launches: a row for each week, and one for the
 * notes of the latest runs. Each row names the runs that it was made from, so
 * any of them can be lost or out of date, and a failed write does no harm.
 */
export class ProgressRows {
  constructor(private readonly rows: Rows) {}

  async readWeeks(): Promise<Week[]> {
    const keys = await this.rows.keys(WEEK_PREFIX);
    const readings = await this.rows.readMany(keys, weekRow);
    return readings.flatMap(({ value }) => value ?? []);
  }

  async readNotes(): Promise<RunNote[]> {
    return (await this.rows.read(NOTES_KEY, notesRow)).value?.notes ?? [];
  }

  writeWeek(week: Week): Promise<void> {
    return this.write(WEEK_PREFIX + week.monday, {
      ...week,
      tags: week.tags.join(' '),
      incomplete: week.incomplete.join(' '),
      evidence: packEvidence(week.evidence),
    });
  }

  writeNotes(notes: readonly RunNote[]): Promise<void> {
    if (notes.length === 0) return this.remove([NOTES_KEY]);
    return this.write(NOTES_KEY, {
      notes: notes.map((note) => ({
        ...note,
        evidence: note.evidence && packEvidence(note.evidence),
        missed: note.missed.join(' '),
        clean: note.clean.join(' '),
        mistyped: note.mistyped.join(' '),
      })),
    });
  }

  removeWeek({ monday }: Week): Promise<void> {
    return this.remove([WEEK_PREFIX + monday]);
  }

  private async write(key: string, row: object): Promise<void> {
    await this.rows.write(key, { ...row, method: METHOD }).catch(() => false);
  }

  private remove(keys: string[]): Promise<void> {
    return this.rows.remove(keys).catch(() => undefined);
  }
}
