import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google host on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Reports whether the phone has a network, first as it stands and then at each
 * change. Unknown counts as online.
 */
export function watchOnline(onChange: (online: boolean) => void): () => void {
  let watching = true;
  let reported: boolean | undefined;
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    // NetInfo repeats itself, and sends its first state even after unsubscribe.
    if (!watching || online === reported) return;
    reported = online;
    onChange(online);
  });
  return () => {
    watching = false;
    unsubscribe();
  };
}
