import { phoneCard } from './phoneCard';
import { Studio } from './studio';
import { OVERHEAD_MS } from './perform';
import { webCard } from './webCard';

export const ENGINES = ['web', 'phone'] as const;
export type Engine = (typeof ENGINES)[number];

/** A studio that can record this many seconds on an engine. */
export async function openStudio(
  engine: Engine,
  seconds: number,
): Promise<Studio> {
  const card = engine === 'phone' ? phoneCard : webCard;
  return new Studio(await card(seconds * 1000 + OVERHEAD_MS));
}
