import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
// On iOS this sets the Ambient category as it loads, so it must load before any
// claim sets Playback.
import 'react-native-volume-manager';

const claims = new Set<object>();

/**
 * Readies the phone to play. Await it before each audio start, and call the
 * result once that context has closed. Claims may overlap.
 */
export async function claimAudioSession(
  onInterrupted: () => void,
): Promise<() => void> {
  // On Android the same call would turn the speakerphone on.
  if (Platform.OS === 'ios') {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldPlayInBackground: false,
    });
  }

  const claim = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') onInterrupted();
    },
  );
  claims.add(claim);
  // On Android this takes audio focus, which an earlier claim may have lost.
  AudioManager.observeAudioInterruptions(true);

  return () => {
    if (!claims.delete(claim)) return;
    claim.remove();
    if (claims.size === 0) AudioManager.observeAudioInterruptions(false);
  };
}
