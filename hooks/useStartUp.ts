import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { fitAboveKeyboard } from '@/services/device/visibleArea';
import { useAccount } from '@/store/useAccount';
import { useHistory } from '@/store/useHistory';
import { useSettings } from '@/store/useSettings';
import { usePublishing } from '@/store/usePublishing';
import { CALL_FONT } from '@/theme/look';

/** Loads what the first screen needs. Whatever fails keeps its default. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => fitAboveKeyboard(), []);

  useEffect(() => {
    // Home does not wait for this: History announces whatever it recovers.
    void useHistory.getState().open();
    void Promise.allSettled([
      loadAsync({
        ...Ionicons.font,
        [CALL_FONT]: AtkinsonHyperlegibleNext_600SemiBold,
      }),
      useSettings.getState().load(),
      useAccount.getState().load(),
    ]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    return usePublishing.getState().watch();
  }, [ready]);

  return ready;
}
