import { deviceStore } from './deviceStore';
import { exclusive } from './exclusive';
import { History } from './history';
import { otherTabs } from './otherTabs';
import { PublishQueue } from './publishQueue';
import { Rows } from './rows';

export const deviceRows = new Rows(deviceStore, exclusive);
export const history = new History(deviceRows, otherTabs);
export const publishQueue = new PublishQueue(deviceRows);
