// Whether a half-downloaded file is still the host's. It is judged on the device: `If-Range` would send the
// host's own ETag back to it, which could identify a device.
import type { FileStore } from './fileStore';
import type { Answer, Chunk } from './request';

/** A resumed request starts this far back, so that the bytes can be compared. */
const OVERLAP_BYTES = 4096;

/** The end of what is kept: `bytes` begin at `start` in the file. */
export type Tail = { readonly start: number; readonly bytes: Uint8Array };

/** `null` when nothing is kept. */
export async function tailOf(files: FileStore, folder: string, name: string): Promise<Tail | null> {
  const size = await files.size(folder, name);
  const start = Math.max(0, size - OVERLAP_BYTES);
  return size === 0 ? null : { start, bytes: await files.read(folder, name, start, size - start) };
}

/** A browser sees another origin's ETag only if that host exposes it. */
export function fingerprintOf({ headers }: Answer, total: number): string {
  return [total, headers.get('last-modified'), headers.get('etag')].join(' ');
}

/** Reads the answer past the tail. Gives what it read beyond that, or `null` when the answer begins otherwise. */
export async function readPast({ read }: Answer, { bytes }: Tail): Promise<Chunk | null> {
  for (let at = 0; ;) {
    const chunk = await read();
    if (!chunk) return null;
    const shared = Math.min(chunk.length, bytes.length - at);
    if (!chunk.subarray(0, shared).every((byte, index) => byte === bytes[at + index])) return null;
    at += shared;
    if (at === bytes.length) return chunk.subarray(shared);
  }
}
