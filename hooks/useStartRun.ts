import { Keyboard } from 'react-native';

import type { Settings } from '@/core/settings';
import { useRun } from '@/store/useRun';

import { useStack } from './routes';

/** Sound is started first, so that drawing Run overlaps the lead-in. */
export function useStartRun(): {
  starting: boolean;
  startRun: (setup: Settings) => Promise<void>;
} {
  const stack = useStack();
  const starting = useRun(({ stage }) => stage.name === 'starting');
  return {
    starting,
    async startRun(setup) {
      // Run makes room only for a keyboard that opens after it does.
      Keyboard.dismiss();
      if (!(await useRun.getState().start(setup))) return;
      stack.popTo('Main', { screen: 'Tabs', params: { screen: 'Home' } });
      stack.navigate('Run');
    },
  };
}
