/** The first moments belong to the greeting and the first touches. */
const WAIT_MS = 5000;

/** Has the browser keep the whole site. It refuses where the page is not on HTTPS or this machine. */
export function keepOffline(): void {
  if (__DEV__) return;
  // Without this a browser may clear the records and downloads of a site that goes unused.
  navigator.storage?.persist().catch(() => undefined);
  setTimeout(() => navigator.serviceWorker?.register('offline.js').catch(() => undefined), WAIT_MS);
}
