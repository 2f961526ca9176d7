import type { OnAirEvent } from './event';

/** Both texts are in digits where they are numbers, however they were cut. */
export interface JudgedPart {
  part: string;
  sent: string;
  typed: string;
  right: boolean;
}

/** Each part's value in an exchange. A part by itself may hold a space. */
export const valuesIn = (exchange: string, { parts }: OnAirEvent): string[] =>
  parts.length === 1 ? [exchange] : exchange.split(' ');

const rightIn = (judged: JudgedPart[]): number =>
  judged.filter(({ right }) => right).length;

/** Compares a caller's exchange with the one that `readExchange` found. */
export function judge(
  event: OnAirEvent,
  sentExchange: string,
  typedExchange: string,
): JudgedPart[] {
  const sentValues = valuesIn(sentExchange, event);
  const against = (typedValues: string[]): JudgedPart[] =>
    event.parts.map((part, i) => {
      const [given = '', value = ''] = [sentValues[i], typedValues[i]];
      const sent = part.valueOf(given) ?? given;
      const typed = part.meant?.(value, sent) ?? value;
      return { part: part.name, sent, typed, right: typed === sent };
    });
  // Only the answer shows which of two words such as `NAT ANN` is the name.
  const asTyped = against(valuesIn(typedExchange, event));
  const reversed = against(valuesIn(typedExchange, event).reverse());
  return rightIn(reversed) > rightIn(asTyped) ? reversed : asTyped;
}
