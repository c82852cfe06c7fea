import { PrecacheController, type PrecacheEntry, PrecacheRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import { cacheNameOf } from '@/services/offline/cacheName';

// The web build bundles this as sw.js. It installs only once it has every file of its version, and
// deletes other versions' files only when it takes over, so code and data change together.

/** The parts of a service worker's scope that TypeScript's types for pages lack. */
declare const self: EventTarget & {
  registration: ServiceWorkerRegistration;
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
};
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const files = new PrecacheController({ cacheName: cacheNameOf(self.registration.scope) });
files.precache(APP_FILES);
// A shared link may have picked up a query.
registerRoute(new PrecacheRoute(files, { ignoreURLParametersMatching: [/.*/] }));

// The first visit's page must work offline too, with no reload.
self.addEventListener('activate', () => void self.clients.claim());
// An update waits for the old page to close, or for this message from its Restart button.
self.addEventListener('message', () => void self.skipWaiting());
