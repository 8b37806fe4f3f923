import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';

/** Filled in by the build. */
declare const SITE_FILES: PrecacheEntry[];

// Browsers ask for sound in ranges, and Safari plays nothing unless it is given the range it asked for.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(SITE_FILES);
// A newer release waits until the app is closed, so that a page never mixes the code of two.
clientsClaim();
