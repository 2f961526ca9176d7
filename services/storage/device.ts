import AsyncStorage from '@react-native-async-storage/async-storage';

import { exclusive } from './exclusive';
import { History } from './history';
import { PublishQueue } from './publishQueue';
import { Rows } from './rows';

export const deviceRows = new Rows(AsyncStorage, exclusive);
export const history = new History(deviceRows);
export const publishQueue = new PublishQueue(deviceRows);
