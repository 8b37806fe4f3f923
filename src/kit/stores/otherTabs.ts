/** A phone runs one copy of the app, so nothing else writes its records. */
export function readShared(_key: string): string | null {
  return null;
}

export function onOtherTabsWrite(_key: string, _listener: () => void): void {}
