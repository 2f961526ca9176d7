import { deviceStore } from './deviceStore';
import { Hearings } from './hearings';
import { History } from './history';
import { otherTabs } from './otherTabs';
import { PublishQueue } from './publishQueue';
import { Rows } from './rows';

export const deviceRows = new Rows(deviceStore.texts, deviceStore.exclusive);
export const history = new History(
  deviceRows,
  otherTabs,
  deviceStore.recoveryCopies,
);
export const hearings = new Hearings(deviceRows, history);
export const publishQueue = new PublishQueue(deviceRows);
