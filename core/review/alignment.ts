import { distance } from 'fastest-levenshtein';

/** One column of a comparison. An empty side was left out, or added. */
export interface Pairing {
  sent: string;
  typed: string;
}

/** Lines up what was typed under the real call, with the fewest edits. */
export function alignCalls(call: string, text: string): Pairing[] {
  if (call === '' && text === '') return [];
  const edits = distance(call, text);
  const steps = [
    { sent: call.slice(0, 1), typed: text.slice(0, 1) },
    { sent: call.slice(0, 1), typed: '' },
    { sent: '', typed: text.slice(0, 1) },
  ];
  const restAfter = ({ sent, typed }: Pairing): [string, string] => [
    call.slice(sent.length),
    text.slice(typed.length),
  ];
  const step = steps.find(
    (each) =>
      Number(each.sent !== each.typed) + distance(...restAfter(each)) === edits,
  )!;
  return [step, ...alignCalls(...restAfter(step))];
}
