import { RETRY_POLICY } from '@/services/content/retryPolicy';
import { useOfflineStatus } from '@/services/offline/offlineStatus';
import { createBackoff } from '@/utils/backoff';

import { followReleases } from './followReleases';

/** The first moments belong to the greeting and the first touches. */
const WAIT_MS = 5000;

const backoff = createBackoff(RETRY_POLICY.hostWaitsMs, () => void saveCopy());

function installed(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve, reject) =>
    worker.addEventListener('statechange', () => (worker.state === 'redundant' ? reject() : resolve())),
  );
}

/** Saves the site, or a newer release of it. The worker skips the files that an earlier try has saved. */
async function saveCopy(): Promise<void> {
  const report = (status: 'saving' | 'interrupted'): void =>
    useOfflineStatus.setState((before) => (before === 'ready' ? before : status), true);
  try {
    const registration = await navigator.serviceWorker.register('offline.js');
    report('saving');
    if (!registration.installing) await registration.update();
    if (registration.installing) await installed(registration.installing);
    backoff.reset();
  } catch {
    report('interrupted');
    if (navigator.onLine) backoff.wait();
  }
}

/** Has the browser keep the whole site. It refuses where the page is not on HTTPS or this machine. */
export function keepOffline(): void {
  if (__DEV__) return;
  // Without this a browser may clear the records and downloads of a site that goes unused.
  navigator.storage?.persist?.().catch(() => undefined);
  followReleases();
  useOfflineStatus.setState(navigator.serviceWorker ? 'saving' : 'unavailable', true);
  if (!navigator.serviceWorker) return;
  void navigator.serviceWorker.ready.then(() => useOfflineStatus.setState('ready', true));
  setTimeout(() => void saveCopy(), WAIT_MS);
  addEventListener('online', () => void saveCopy());
  // A tablet may keep one page open for weeks.
  document.addEventListener(
    'visibilitychange',
    () => document.visibilityState === 'visible' && void saveCopy(),
  );
}
