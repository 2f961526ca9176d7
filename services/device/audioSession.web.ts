/** Safari's Audio Session API, which other browsers lack. */
type WithAudioSession = Navigator & { audioSession?: { type: string } };

/** On an iPhone, Web Audio obeys the silent switch unless told it is playback. */
export async function claimAudioSession(): Promise<() => void> {
  const { audioSession }: WithAudioSession = navigator;
  if (audioSession) audioSession.type = 'playback';
  return () => {};
}
