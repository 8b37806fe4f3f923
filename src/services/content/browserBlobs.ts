// Where a browser keeps downloads: IndexedDB, which every Safari can write to. A file is a row of pieces, so that
// adding to it copies nothing and outlives a restart.
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

type Key = [folder: string, name: string, start: number];

interface Schema extends DBSchema {
  pieces: { key: Key; value: Blob | Uint8Array<ArrayBuffer> };
}

let opened: Promise<IDBPDatabase<Schema>> | undefined;

function database(): Promise<IDBPDatabase<Schema>> {
  return (opened ??= openDB<Schema>('garden.content', 1, {
    upgrade: (created) => void created.createObjectStore('pieces'),
    // Safari closes the connection of a page that has been in the background.
    terminated: () => (opened = undefined),
  }));
}

/** Every key that begins so. An array sorts after any text or number. */
function under(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

type FirstRelease = { readonly root: FileSystemDirectoryHandle; readonly folders: Set<string> };

let firstRelease: Promise<FirstRelease | null> | undefined;

/** Release 0.1.0 kept downloads in the site's private file system. They are read there, as a copy could fill the disk. */
function firstReleaseFiles(): Promise<FirstRelease | null> {
  async function open(): Promise<FirstRelease> {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('content');
    const folders = new Set<string>();
    for await (const folder of root.keys()) folders.add(folder);
    return { root, folders };
  }
  return (firstRelease ??= open().catch(() => null));
}

function unlessMissing(error: unknown): undefined {
  if ((error as DOMException).name !== 'NotFoundError') throw error;
}

/** Empty for a file that is not there. It points at the disk, and holds none of the file in memory. */
export async function blobOf(folder: string, name: string): Promise<Blob> {
  const pieces = await (await database()).getAll('pieces', under(folder, name));
  const old = await firstReleaseFiles();
  if (pieces.length > 0 || !old?.folders.has(folder)) return new Blob(pieces);
  const handle = await old.root
    .getDirectoryHandle(folder)
    .then((directory) => directory.getFileHandle(name))
    .catch(unlessMissing);
  return handle?.getFile() ?? new Blob();
}

/**
 * Chromium holds a Blob's bytes until its next full collection, and does not count them toward one, so a whole video
 * would pile up. It does count this spare buffer, which is never written and so takes no real memory.
 */
function shortLivedBlob(bytes: Uint8Array<ArrayBuffer>): Blob {
  return new Blob([bytes, new Uint8Array(4 * bytes.length).subarray(0, 0)]);
}

/** Makes `bytes` the file's end, from `start`, which is 0 or the file's size. */
export async function writePiece(key: Key, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const [folder, name, start] = key;
  const db = await database();
  // Safari's private windows store no Blob. WebKit hangs on that refusal if the transaction holds anything else.
  await db.put('pieces', shortLivedBlob(bytes), key).catch(() => db.put('pieces', bytes.slice(), key));
  if (start === 0) await db.delete('pieces', IDBKeyRange.bound(key, [folder, name, []], true));
}

export async function listFolders(): Promise<string[]> {
  const keys = await (await database()).getAllKeys('pieces');
  return [...new Set([...keys.map(([folder]) => folder), ...((await firstReleaseFiles())?.folders ?? [])])];
}

export async function removeBlobs(folder: string, name?: string): Promise<void> {
  await (await database()).delete('pieces', name === undefined ? under(folder) : under(folder, name));
  const old = await firstReleaseFiles();
  if (name === undefined && old?.folders.delete(folder))
    await old.root.removeEntry(folder, { recursive: true }).catch(unlessMissing);
}
