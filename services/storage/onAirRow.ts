import * as z from 'zod';

import { isSendable, SENDABLE_MESSAGE } from '@/core/morse/timing';
import type { OnAirRecord } from '@/core/onAir/record';
import type { SentTexts } from '@/core/pileup/send';
import type { CallerResult } from '@/core/run';

const call = z.string().refine(isSendable);
const message = z.string().max(500).regex(SENDABLE_MESSAGE);

/** What a caller on air sent. Most of that is its call, which is stored as 0. */
export const sentTextsRow = z.tuple([
  z.array(z.union([z.literal(0), message])), // texts
  z.number().nullable(), // slowFromMs
]);
type SentTextsRow = z.infer<typeof sentTextsRow>;

export const packSentTexts = (caller: CallerResult): [SentTextsRow] | [] =>
  caller.texts
    ? [
        [
          caller.texts.map((text) => (text === caller.call ? 0 : text)),
          caller.slowFromMs ?? null,
        ],
      ]
    : [];

export const unpackSentTexts = (
  [texts, slowFromMs]: SentTextsRow,
  itsCall: string,
): SentTexts => ({
  texts: texts.map((text) => text || itsCall),
  slowFromMs,
});

export const onAirRow: z.ZodType<OnAirRecord> = z.object({
  own: z.array(z.object({ text: message, startMs: z.number() })),
  contacts: z.array(
    z.object({
      atMs: z.number(),
      typedCall: call,
      typedExchange: z.string(),
      call: call.nullable(),
      exchange: z.string().nullable(),
      good: z.boolean(),
    }),
  ),
  givenUp: z.array(z.object({ atMs: z.number(), call })),
});
