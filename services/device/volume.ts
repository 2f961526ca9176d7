import { AppState, type EmitterSubscription } from 'react-native';
import { addVolumeListener, getVolume } from 'react-native-volume-manager';

/** iOS reads the volume from a hidden slider, which shows 0 until it is ready. */
const SECOND_READING_AFTER_MS = 500;

async function readMuted(): Promise<boolean> {
  if ((await getVolume()).volume > 0) return false;
  await new Promise((resolve) => setTimeout(resolve, SECOND_READING_AFTER_MS));
  return (await getVolume()).volume === 0;
}

// On Android, removing any one of the library's listeners silences all of them,
// so watchers share a single one.
const watchers = new Set<(muted: boolean) => void>();
let shared: EmitterSubscription | undefined;

function onVolumeSet(watcher: (muted: boolean) => void): () => void {
  watchers.add(watcher);
  // Android also reports the ringer and alarms; iOS gives no type.
  shared ??= addVolumeListener(({ volume, type = 'music' }) => {
    if (type === 'music') watchers.forEach((each) => each(volume === 0));
  });
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    shared?.remove();
    shared = undefined;
  };
}

/**
 * Reports whether the media volume is zero, first as it stands and then at each
 * change. Watch only while sound plays: on iOS a return to the app while
 * watching activates the audio session, which stops other apps' music.
 */
export function watchMuted(onChange: (muted: boolean) => void): () => void {
  let reported: boolean | undefined;
  /** The reading under way, until newer news or the watch's end outdates it. */
  let awaited: Promise<boolean> | undefined;

  function report(muted: boolean): void {
    awaited = undefined;
    if (muted === reported) return;
    reported = muted;
    onChange(muted);
  }

  async function read(): Promise<void> {
    const reading = readMuted();
    awaited = reading;
    const muted = await reading;
    if (awaited === reading) report(muted);
  }

  const stopListening = onVolumeSet(report);
  // A change made while the app was away sends no event.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void read();
  });
  void read();

  return () => {
    awaited = undefined;
    stopListening();
    returns.remove();
  };
}
