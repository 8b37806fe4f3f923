import { cached } from '@/utils/cached';

import { blobOf, listFolders, removeBlobs, writePiece } from './browserBlobs';
import { onDisk } from './failure';
import type { FileStore, Resumable } from './fileStore';
import { type Answer, ask, type Chunk } from './request';
import { fingerprintOf, readPast, type Tail, tailOf } from './resume';

/** What has arrived is written when there is this much, or when this long has passed. A restart loses the rest. */
const PIECE_BYTES = 1024 * 1024;
const PIECE_MS = 1000;

/** By folder, then by name. */
const uris = new Map<string, Map<string, string>>();

/** An answer whose `first` bytes, and all that follow, belong at `start` in the file. */
type Rest = {
  readonly answer: Answer;
  readonly start: number;
  readonly total: number;
  readonly first: Chunk;
};

function whole(answer: Answer): Rest {
  return { answer, start: 0, total: answer.length, first: new Uint8Array() };
}

async function askForRest(url: string, tail: Tail | null, { signal, fingerprint }: Resumable): Promise<Rest> {
  if (!tail) return whole(await ask(url, signal));
  const answer = await ask(url, signal, `${tail.start}-`);
  if (answer.status === 200) return whole(answer);
  // Another origin's Content-Range is hidden from a page.
  const total = answer.length && tail.start + answer.length;
  const same = answer.status === 206 && fingerprintOf(answer, total) === fingerprint;
  const first = same && (await readPast(answer, tail));
  if (first) return { answer, start: tail.start + tail.bytes.length, total, first };
  answer.close();
  return whole(await ask(url, signal));
}

async function download(url: string, folder: string, name: string, transfer: Resumable): Promise<void> {
  // Another tab may have deleted the file that this tab had opened.
  uris.get(folder)?.delete(name);
  const tail = await tailOf(files, folder, name);
  const { answer, start, total, first } = await askForRest(url, tail, transfer);
  if (tail && start === 0) await removeBlobs(folder, name);
  const piece = new Uint8Array(PIECE_BYTES);
  let [written, held, writtenAt] = [start, 0, performance.now()];

  async function writeHeld(): Promise<void> {
    const bytes = piece.subarray(0, held);
    [held, writtenAt] = [0, performance.now()];
    if (bytes.length === 0) return;
    if (written === 0 && bytes.length !== total) await transfer.onFingerprint(fingerprintOf(answer, total));
    await onDisk(() => writePiece([folder, name, written], bytes));
    written += bytes.length;
    if (start > 0) transfer.onResumed();
  }

  try {
    for (let chunk: Chunk | undefined = first; chunk; chunk = await answer.read()) {
      for (let at = 0; at < chunk.length;) {
        const part = chunk.subarray(at, at + PIECE_BYTES - held);
        piece.set(part, held);
        [at, held] = [at + part.length, held + part.length];
        if (held === PIECE_BYTES || performance.now() - writtenAt > PIECE_MS) await writeHeld();
      }
      transfer.onProgress(written + held, total);
    }
  } finally {
    await writeHeld();
  }
}

/** Safari plays nothing from a Blob that has no type. */
const TYPES: Record<string, string> = {
  mp4: 'video/mp4',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
};

export const files: FileStore = {
  download,

  // Two tabs may want the same item. A page that is not on HTTPS has no locks.
  claim: async (folder, signal, task) =>
    navigator.locks?.request(`garden.content/${folder}`, { signal }, task) ?? task(),

  writeText: (folder, name, text) => writePiece([folder, name, 0], new TextEncoder().encode(text)),

  size: async (folder, name) => (await blobOf(folder, name)).size,

  read: async (folder, name, start, length) =>
    new Uint8Array(await (await blobOf(folder, name)).slice(start, start + length).arrayBuffer()),

  async uri(folder, name) {
    const blob = new Blob([await blobOf(folder, name)], { type: TYPES[name.slice(-3).toLowerCase()] });
    const known = cached(uris, folder, () => new Map<string, string>());
    return cached(known, name, () => URL.createObjectURL(blob));
  },

  folders: listFolders,

  async remove(folder, name) {
    if (name === undefined) {
      uris.get(folder)?.forEach((uri) => URL.revokeObjectURL(uri));
      uris.delete(folder);
    }
    await removeBlobs(folder, name);
  },

  async freeBytes() {
    // Safari before 17 gives no estimate.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate?.()) ?? {};
    return quota - usage;
  },
};
