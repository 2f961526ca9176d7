// Release 1.1's service worker, which browsers still have. Never edit it.
import { clientsClaim } from 'workbox-core';
import {
  precacheAndRoute,
  PrecacheFallbackPlugin,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Filled in by scripts/lib/bundleServiceWorker.mjs. */
declare const BUILD_FILES: PrecacheEntry[];

const SLOW_NETWORK_SEC = 3;

/** A browser that is pointed at the API shows the server's reply, never the app. */
const API_PATHS = /^\/(accounts|auth|health|me|profile|scores|tapes)\b/;

/** A proxy whose server is down is no more use than no network. */
async function failIfServerIsDown({
  response,
}: {
  response: Response;
}): Promise<Response> {
  if (response.status >= 500) throw new Error(`Status ${response.status}`);
  return response;
}

// The page comes from the server if it can, so a reload gives the newest release.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: SLOW_NETWORK_SEC,
      plugins: [
        { fetchDidSucceed: failIfServerIsDown },
        new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
      ],
    }),
    { denylist: [API_PATHS] },
  ),
);

precacheAndRoute(BUILD_FILES);

// A newer release's page finds its scripts in the copy that the waiting worker made.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/_expo/'),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

// The first visit's tab works offline too, without a reload.
clientsClaim();
