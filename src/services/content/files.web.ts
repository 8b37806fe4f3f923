import type { FileStore } from './fileStore';
import { streamFrom } from './request';

// The browser's private file system for this site.

async function root(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('content', { create: true });
}

async function handleOf(folder: string, name: string, create: boolean): Promise<FileSystemFileHandle> {
  return (await (await root()).getDirectoryHandle(folder, { create })).getFileHandle(name, { create });
}

async function fileAt(folder: string, name: string): Promise<File> {
  return (await handleOf(folder, name, false)).getFile();
}

/** The file stays empty until `close`. */
async function write(
  folder: string,
  name: string,
  fill: (output: FileSystemWritableFileStream) => Promise<void>,
): Promise<void> {
  const output = await (await handleOf(folder, name, true)).createWritable();
  try {
    await fill(output);
    await output.close();
  } catch (error) {
    await output.abort().catch(() => undefined);
    throw error;
  }
}

function unlessMissing(error: unknown): undefined {
  if ((error as DOMException).name !== 'NotFoundError') throw error;
}

/** By folder, then by name. Each points at the file on the disk, and holds none of it in memory. */
const uris = new Map<string, Map<string, string>>();

export const files: FileStore = {
  download: (url, folder, name, transfer) =>
    write(folder, name, (output) => streamFrom(url, transfer, (chunk) => output.write(chunk))),

  writeText: (folder, name, text) => write(folder, name, (output) => output.write(text)),

  size: async (folder, name) => (await fileAt(folder, name).catch(unlessMissing))?.size ?? 0,

  read: async (folder, name, start, length) =>
    new Uint8Array(await (await fileAt(folder, name)).slice(start, start + length).arrayBuffer()),

  async uri(folder, name) {
    const file = await fileAt(folder, name);
    const known = uris.get(folder) ?? new Map<string, string>();
    const uri = known.get(name) ?? URL.createObjectURL(file);
    uris.set(folder, known.set(name, uri));
    return uri;
  },

  async folders() {
    const names: string[] = [];
    for await (const name of (await root()).keys()) names.push(name);
    return names;
  },

  async remove(folder) {
    uris.get(folder)?.forEach((uri) => URL.revokeObjectURL(uri));
    uris.delete(folder);
    await (await root()).removeEntry(folder, { recursive: true }).catch(unlessMissing);
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
