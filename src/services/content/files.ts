import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

/** Worked out on each use, since the document folder moves when the app is updated. */
function directory(...folder: string[]): Directory {
  return new Directory(Paths.document, 'content', ...folder);
}

function made(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

let transfers = 0;

export const files: FileStore = {
  async download(url, folder, name, { signal, onProgress }) {
    if (signal.aborted) throw new Error('The download was stopped.');
    // A name of its own, because Android may write to it even after it was cancelled.
    const part = new File(made(directory(folder)), `${++transfers}.part`);
    const task = File.createDownloadTask(url, part, {
      signal,
      // A background transfer would go on over mobile data.
      sessionType: 'foreground',
      // iOS sends any cookie that a host has set, unless the request has this header already.
      headers: { Cookie: '' },
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
    try {
      // On Android a cancelled download may never settle.
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The download was stopped.')));
        task.downloadAsync().then(resolve, reject);
      });
    } catch (error) {
      if (part.exists) part.delete();
      throw error;
    }
    await part.move(new File(directory(folder), name), { overwrite: true });
  },

  writeText: async (folder, name, text) => new File(made(directory(folder)), name).write(text),

  async size(folder, name) {
    const file = new File(directory(folder), name);
    return file.exists ? file.size : 0;
  },

  async read(folder, name, start, length) {
    const handle = new File(directory(folder), name).open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  uri: async (folder, name) => new File(directory(folder), name).uri,

  folders: async () =>
    made(directory())
      .list()
      .filter((entry) => entry instanceof Directory)
      .map(({ name }) => name),

  async remove(folder) {
    const unwanted = directory(folder);
    if (unwanted.exists) unwanted.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
