import type { KeyEntry } from '@/components/kinds/controls';
import { clearsField, entryOfKey, type LoggerKey } from '@/core/onAir/keys';

import { liveGame, previewOf } from './liveGame';

/** The keys of Morse Runner and N1MM, by the names that a browser gives them. */
const LOGGER_KEYS: Partial<Record<string, LoggerKey>> = {
  F1: 'cq',
  F2: 'exchange',
  F3: 'log',
  '+': 'log',
  F5: 'text',
  F7: 'question',
  F8: 'nil',
  F12: 'request',
  Insert: 'call',
  ';': 'call',
  Escape: 'stop',
};

export function keyEntry(key: string, typed: string): KeyEntry | undefined {
  const name = LOGGER_KEYS[key];
  if (!name) return undefined;
  const text = entryOfKey(name, typed);
  // With nothing to stop, Escape clears the field as in any run.
  if (name === 'stop' && previewOf(text)?.to === 'refuse') return undefined;
  const holdsCopy = !!liveGame()?.holdsCopy(typed);
  return { text, clearsField: clearsField(name, holdsCopy) };
}
