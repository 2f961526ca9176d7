import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
// On iOS this sets the Ambient category as it loads, so it must load before any
// claim sets Playback.
import 'react-native-volume-manager';

/**
 * Readies the phone to play. Await it before each audio start, and call the
 * result once that context has closed.
 *
 * Android's refusal of audio focus never reaches JavaScript, so a call that is
 * already in progress goes unnoticed there. A call that begins later does not.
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

  const listener = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') onInterrupted();
    },
  );
  // On Android this takes audio focus.
  AudioManager.observeAudioInterruptions(true);

  return () => {
    listener.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}
