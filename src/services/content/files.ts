import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { downloadInPieces, PIECE_ENDING } from './downloadInPieces';
import type { FileStore } from './fileStore';
import { tailOf } from './resume';

/** Worked out on each use, since the document folder moves when the app is updated. */
function directory(...folder: string[]): Directory {
  return new Directory(Paths.document, 'content', ...folder);
}

function made(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export const files: FileStore = {
  async download(url, folder, name, transfer) {
    const file = new File(made(directory(folder)), name);
    await downloadInPieces({ url, file, tail: () => tailOf(files, folder, name) }, transfer);
  },

  async claim(folder, _signal, task) {
    // The only other writer was a launch that was killed, and may have left a piece.
    const left = directory(folder).exists ? directory(folder).list() : [];
    for (const entry of left) if (entry.name.endsWith(PIECE_ENDING)) entry.delete();
    return task();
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

  async remove(folder, name) {
    const unwanted = name === undefined ? directory(folder) : new File(directory(folder), name);
    if (unwanted.exists) unwanted.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
