import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';

/** Filled in by the build. */
declare const SITE_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// Browsers ask for sound in ranges, and Safari plays nothing unless it is given the range it asked for.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(SITE_FILES);
clientsClaim();
// A newer release waits until the app is closed, or until a hidden page asks for it and then reloads.
// It must not take over unasked: a page of release 0.1.0 still needs that release's files for each screen.
addEventListener('message', () => void skipWaiting());
