import type { LoggedPart } from '@/core/onAir/record';

import type { OnAirEvent } from './event';

/** Each part's value in an exchange. A part by itself may hold a space. */
export const valuesIn = (exchange: string, { parts }: OnAirEvent): string[] =>
  parts.length === 1 ? [exchange] : exchange.split(' ');

const rightIn = (judged: LoggedPart[]): number =>
  judged.filter(({ right }) => right).length;

/** Compares a caller's exchange with the one that `readExchange` found. */
export function judge(
  event: OnAirEvent,
  sentExchange: string,
  typedExchange: string,
): LoggedPart[] {
  const sentValues = valuesIn(sentExchange, event);
  const against = (typedValues: string[]): LoggedPart[] =>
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
