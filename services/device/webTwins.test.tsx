/** @jest-environment jsdom */
import { expect, jest, test } from '@jest/globals';

import { claimAudioSession } from './audioSession.web';
import { watchOnline } from './connectivity.web';
import { onLeaveApp } from './foreground.web';
import { watchMuted } from './volume.web';

function setHidden(hidden: boolean) {
  jest.spyOn(document, 'hidden', 'get').mockReturnValue(hidden);
  document.dispatchEvent(new Event('visibilitychange'));
}

function setOnline(online: boolean) {
  jest.spyOn(navigator, 'onLine', 'get').mockReturnValue(online);
  window.dispatchEvent(new Event(online ? 'online' : 'offline'));
}

test('hiding the tab and closing the page each count as leaving, once', () => {
  const listener = jest.fn();
  const stop = onLeaveApp(listener);

  setHidden(true);
  setHidden(false);
  expect(listener).toHaveBeenCalledTimes(1);

  window.dispatchEvent(new Event('pagehide'));
  expect(listener).toHaveBeenCalledTimes(2);
  setHidden(true);
  expect(listener).toHaveBeenCalledTimes(2);

  setHidden(false);
  stop();
  setHidden(true);
  expect(listener).toHaveBeenCalledTimes(2);
});

test("the browser's network state is reported first, then each change until stopped", () => {
  const reports: boolean[] = [];
  setOnline(false);
  const stop = watchOnline((online) => reports.push(online));
  setOnline(true);
  stop();
  setOnline(false);
  expect(reports).toEqual([false, true]);
});

test('a page is never reported as muted', () => {
  const reports: boolean[] = [];
  watchMuted((muted) => reports.push(muted));
  expect(reports).toEqual([false]);
});

test('acceptance 11: a browser with an audio session is set to playback, and one without still starts', async () => {
  await expect(claimAudioSession()).resolves.toBeInstanceOf(Function);

  const audioSession = { type: 'auto' };
  Object.assign(navigator, { audioSession });
  await claimAudioSession();
  expect(audioSession.type).toBe('playback');
});
