// Keeps one release of the web app, and opens it without asking the network.
// A browser uses a worker only once it has stored every file, so a release is
// there whole or not at all. docs/web.md describes how one follows another.
import { clientsClaim } from 'workbox-core';
import {
  PrecacheController,
  PrecacheRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import {
  NavigationRoute,
  registerRoute,
  setCatchHandler,
} from 'workbox-routing';

import type { ToWorker } from '@/services/device/offlineCopy.web';

/** Filled in by scripts/lib/bundleServiceWorker.mjs. */
declare const BUILD_FILES: PrecacheEntry[];

// TypeScript's own types for a worker cannot be loaded beside those for a page.
declare const clients: { matchAll(): Promise<unknown[]> };
declare function skipWaiting(): Promise<void>;

/** A browser that is pointed at these shows the server's reply, never the app. */
const SERVER_PATHS =
  /^\/(accounts|auth|health|me|privacy|profile|scores|tapes)\b/;

const copy = new PrecacheController({
  plugins: [
    {
      // The browser's ordinary cache may hold a file that once arrived damaged.
      requestWillFetch: async ({ request }) =>
        new Request(request, { cache: 'no-cache' }),
    },
  ],
});

copy.addToCacheList(BUILD_FILES);

addEventListener('install', copy.install);

addEventListener('activate', (event: Parameters<typeof copy.activate>[0]) => {
  async function dropEarlierReleases(): Promise<void> {
    // Any tab but the one that asked for this release is still running another.
    if ((await clients.matchAll()).length <= 1) await copy.activate(event);
  }
  event.waitUntil(dropEarlierReleases());
});

addEventListener('message', ({ data, source }: MessageEvent<ToWorker>) => {
  // A page that came from the network may be running this release already.
  const wanted =
    data === 'takeOver' ||
    data.running.every((script) => copy.getCacheKeyForURL(script));
  if (wanted) void skipWaiting();
  else source?.postMessage('updateReady');
});

// Workbox stores the files only as it installs, and a browser can erase them
// later. Each visit fetches those that are missing, and checks their integrity.
addEventListener('fetch', (event) => {
  const visit = event as Parameters<typeof copy.activate>[0] & {
    request: Request;
  };
  if (visit.request.mode !== 'navigate') return;
  const mending = BUILD_FILES.map(({ url, integrity }) =>
    copy.strategy.handle({
      event: visit,
      request: url,
      params: { cacheKey: copy.getCacheKeyForURL(url), integrity },
    }),
  );
  visit.waitUntil(Promise.allSettled(mending));
});

registerRoute(new PrecacheRoute(copy));
registerRoute(
  new NavigationRoute(copy.createHandlerBoundToURL('index.html'), {
    denylist: [SERVER_PATHS],
  }),
);

// A tab that is running another release finds its files among those stored.
registerRoute(
  ({ sameOrigin, url }) =>
    sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

// If the copy was erased and the server has moved on, its release is opened.
setCatchHandler(({ request }) => fetch(request));

// The first visit's tab works offline too, without a reload.
clientsClaim();
