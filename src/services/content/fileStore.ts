export type Transfer = {
  readonly signal: AbortSignal;
  /** `bytes` includes what was kept from before. `total` is 0 or less when the host does not say. */
  readonly onProgress: (bytes: number, total: number) => void;
};

export type Resumable = Transfer & {
  /** What the host said of the file when its first bytes were kept, if that is known. */
  readonly fingerprint: string | null;
  /** Saves the fingerprint for a later attempt. */
  readonly onFingerprint: (fingerprint: string | null) => Promise<void>;
  /** Bytes were added to those kept from an earlier request. */
  readonly onResumed: () => void;
};

/** The content folder: one folder for each item, and plain files in those. Writing makes the folder. */
export type FileStore = {
  /**
   * Goes on from whatever the file holds, or starts again if the host's file is another one now.
   * Rejects at once when stopped, and leaves what has arrived for the next call.
   */
  readonly download: (url: string, folder: string, name: string, transfer: Resumable) => Promise<void>;
  /** Runs `task` as the folder's only writer. */
  readonly claim: <Result>(
    folder: string,
    signal: AbortSignal,
    task: () => Promise<Result>,
  ) => Promise<Result>;
  readonly writeText: (folder: string, name: string, text: string) => Promise<void>;
  /** 0 for a file that is not there. */
  readonly size: (folder: string, name: string) => Promise<number>;
  /** Fewer than `length` bytes at the file's end. */
  readonly read: (folder: string, name: string, start: number, length: number) => Promise<Uint8Array>;
  /** For a player or a picture. It holds until the folder is removed or the app closes. */
  readonly uri: (folder: string, name: string) => Promise<string>;
  readonly folders: () => Promise<string[]>;
  /** Removes the folder, or one file of it. Does nothing for what is not there. */
  readonly remove: (folder: string, name?: string) => Promise<void>;
  readonly freeBytes: () => Promise<number>;
};

export async function readText(files: FileStore, folder: string, name: string): Promise<string> {
  const size = await files.size(folder, name);
  return size === 0 ? '' : new TextDecoder().decode(await files.read(folder, name, 0, size));
}
