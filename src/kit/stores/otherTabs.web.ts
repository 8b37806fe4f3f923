/** The record as all tabs share it, read at once. AsyncStorage keeps its records in `localStorage`. */
export function readShared(key: string): string | null {
  return localStorage.getItem(key);
}

export function onOtherTabsWrite(key: string, listener: () => void): void {
  addEventListener('storage', (event) => event.key === key && listener());
  // A page that was frozen, or kept for the Back button, may have missed the event.
  document.addEventListener('visibilitychange', listener);
}
