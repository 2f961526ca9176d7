import { SETTINGS } from '@/constants/settings';
import type { ListenerSettings } from '@/core/settings';

export type Tuning = Pick<ListenerSettings, 'toneCentreHz'>;

/**
 * The pitch at which something is heard. Like a receiver's pitch control, the
 * tone centre moves everything by the same number of hertz, so callers stay as
 * far apart as they were drawn.
 */
export const heardHz = (drawnHz: number, { toneCentreHz }: Tuning): number =>
  drawnHz + (toneCentreHz - SETTINGS.toneCentreHz.initial);
