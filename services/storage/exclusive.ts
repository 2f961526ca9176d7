import { Mutex } from 'async-mutex';

import type { Exclusive } from './rows';

const lock = new Mutex();

export const exclusive: Exclusive = (task) => lock.runExclusive(task);
