import * as z from 'zod';

import { isSendable, SENDABLE_MESSAGE } from '@/core/morse/timing';
import { CONTACT_RESULTS, type OnAirRecord } from '@/core/onAir/record';
import type { SentTexts } from '@/core/pileup/send';
import type { CallerResult } from '@/core/run';

import { enteredText } from './logRow';
import { count } from './setupRow';

const message = z.string().max(500).regex(SENDABLE_MESSAGE);
const speed = z.number().min(1).max(200);

/** What a caller on air sent. Most of that is its call, which is stored as 0. */
export const sentTextsRow = z.tuple([
  z.array(z.union([z.literal(0), message])), // texts
  z.array(z.tuple([z.number(), speed, speed])), // fromMs, wpm, farnsworthWpm
]);
type SentTextsRow = z.infer<typeof sentTextsRow>;

export const packSentTexts = ({
  call,
  texts,
  slowings = [],
}: CallerResult): [SentTextsRow] | [] =>
  texts
    ? [
        [
          texts.map((text) => (text === call ? 0 : text)),
          slowings.map((it) => [it.fromMs, it.wpm, it.farnsworthWpm]),
        ],
      ]
    : [];

export const unpackSentTexts = (
  [texts, slowings]: SentTextsRow,
  itsCall: string,
): SentTexts => ({
  texts: texts.map((text) => text || itsCall),
  slowings: slowings.map(([fromMs, wpm, farnsworthWpm]) => ({
    fromMs,
    wpm,
    farnsworthWpm,
  })),
});

const ownMessageRow = z
  .tuple([z.number(), message, count.nullable()])
  .transform(([startMs, text, contact]) => ({ text, startMs, contact }));

const partRow = z
  .tuple([enteredText, enteredText, enteredText, z.boolean()])
  .transform(([part, sent, typed, right]) => ({ part, sent, typed, right }));

const contactRow = z
  .tuple([
    z.number(),
    z.string().refine(isSendable).nullable(),
    z.enum(CONTACT_RESULTS),
    z.array(partRow),
    z.boolean(),
    count,
  ])
  .transform(([atMs, call, result, parts, firstTry, repeatsAsked]) => ({
    atMs,
    call,
    result,
    parts,
    firstTry,
    repeatsAsked,
  }));

export const onAirRow = z.object({
  own: z.array(ownMessageRow),
  contacts: z.array(contactRow),
});

export const packOnAir = ({
  own,
  contacts,
}: OnAirRecord): z.input<typeof onAirRow> => ({
  own: own.map(({ startMs, text, contact }) => [startMs, text, contact]),
  contacts: contacts.map((it) => [
    it.atMs,
    it.call,
    it.result,
    it.parts.map(({ part, sent, typed, right }) => [part, sent, typed, right]),
    it.firstTry,
    it.repeatsAsked,
  ]),
});
