import { phoneCard } from './phoneCard';
import { Studio } from './studio';
import { OVERHEAD_MS } from './perform';
import { webCard } from './webCard';

export const ENGINES = ['web', 'phone'] as const;
export type Engine = (typeof ENGINES)[number];

/** At 48 kHz, a longer recording would need several gigabytes. */
const WEB_MAX_SECONDS = 900;

/** A studio that can record this many seconds on an engine. */
export async function openStudio(
  engine: Engine,
  seconds: number,
): Promise<Studio> {
  if (engine === 'web' && seconds > WEB_MAX_SECONDS) {
    throw new Error(
      `The web engine renders at most ${WEB_MAX_SECONDS} seconds. Use "--engine phone".`,
    );
  }
  const card = engine === 'phone' ? phoneCard : webCard;
  return new Studio(await card(seconds * 1000 + OVERHEAD_MS));
}
