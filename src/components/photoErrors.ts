const listeners = new Set<(uri: string) => void>();

/** Tells the owner of a downloaded picture that it could not be decoded, whichever screen was showing it. */
export function watchPhotoErrors(listener: (uri: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function reportPhotoError(source: number | { readonly uri: string }): void {
  if (typeof source === 'object') listeners.forEach((listener) => listener(source.uri));
}
