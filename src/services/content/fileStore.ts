export type Transfer = {
  readonly signal: AbortSignal;
  /** `total` is 0 or less when the host does not say. */
  readonly onProgress: (bytes: number, total: number) => void;
};

/** The content folder: one folder for each item, and plain files in those. Writing makes the folder. */
export type FileStore = {
  /** Streams to the disk, and rejects at once when stopped. The file has its name only when the transfer ended well. */
  readonly download: (url: string, folder: string, name: string, transfer: Transfer) => Promise<void>;
  readonly writeText: (folder: string, name: string, text: string) => Promise<void>;
  /** 0 for a file that is not there. */
  readonly size: (folder: string, name: string) => Promise<number>;
  /** Fewer than `length` bytes at the file's end. */
  readonly read: (folder: string, name: string, start: number, length: number) => Promise<Uint8Array>;
  /** For a player or a picture. It holds until the folder is removed or the app closes. */
  readonly uri: (folder: string, name: string) => Promise<string>;
  readonly folders: () => Promise<string[]>;
  /** Does nothing for a folder that is not there. */
  readonly remove: (folder: string) => Promise<void>;
  readonly freeBytes: () => Promise<number>;
};

export async function readText(files: FileStore, folder: string, name: string): Promise<string> {
  return new TextDecoder().decode(await files.read(folder, name, 0, await files.size(folder, name)));
}
