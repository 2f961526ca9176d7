import type { PracticeOptions } from '@/core/settings';

import { clubSprint } from './clubSprint';
import { dxpedition } from './dxpedition';
import type { OnAirEvent } from './event';
import { fieldDay } from './fieldDay';
import { park } from './park';
import { serialContest } from './serialContest';
import { slowContest } from './slowContest';
import { zoneContest } from './zoneContest';

export const EVENTS: Record<PracticeOptions['exchange'], OnAirEvent> = {
  none: dxpedition,
  serial: serialContest,
  zone: zoneContest,
  state: park,
  name: clubSprint,
  nameState: slowContest,
  classSection: fieldDay,
};
