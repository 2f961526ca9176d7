import { name } from './name';
import { none } from './none';
import { serial } from './serial';
import { state } from './state';
import { zone } from './zone';

export const EXCHANGE_RULES = {
  none,
  serial,
  zone,
  state,
  name,
  nameState: name,
  classSection: name,
};
