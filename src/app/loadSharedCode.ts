/** A phone's bundle is one file, so there is nothing to fetch. */
export function loadSharedCode(): Promise<unknown> {
  return Promise.resolve();
}
