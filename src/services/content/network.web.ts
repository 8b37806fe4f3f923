import type { NetworkInfo } from './networkInfo';

type Connection = EventTarget & { readonly type?: string; readonly saveData?: boolean };

const { connection } = navigator as { connection?: Connection };

/** NetInfo's own web version misses `offline` events wherever `navigator.connection` exists. */
export const network: NetworkInfo = {
  isOnline: () => navigator.onLine,
  // Most browsers cannot tell, and count as Wi-Fi.
  isWifi: () => connection?.type !== 'cellular' && !connection?.saveData,
  refresh: async () => undefined,
  watch(onChange) {
    addEventListener('online', onChange);
    addEventListener('offline', onChange);
    connection?.addEventListener('change', onChange);
  },
};
