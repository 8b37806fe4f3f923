import { LANGUAGES } from '@/constants/languages';

import { urlOf } from './address';
import { type BookPage, type CatalogItem, LIMITS, parseBook } from './catalog';
import { DownloadError, onDisk } from './failure';
import { type FileStore, readText } from './fileStore';
import { folderOf } from './item';
import { isWhole, type Medium } from './media';
import {
  captionPathOf,
  type FolderRecord,
  holdsAll,
  readWholeRecord,
  remotePathOf,
  type SavedFile,
  writeRecord,
} from './record';
import { watched } from './request';
import { openUnfinished, saveUnfinished, type Unfinished, UNFINISHED_NAME } from './unfinished';

/** Left free, so that settings and play time can still be saved. */
const RESERVE_BYTES = 10_000_000;

/** iOS chooses a player by the file's ending, which a remote path need not have. */
const ENDINGS = { picture: '.jpg', video: '.mp4', sound: '.m4a', book: '.json' } as const;

export type Fetching = {
  readonly files: FileStore;
  readonly baseUrl: string;
  readonly stallMs: number;
  readonly signal: AbortSignal;
  readonly onBytes: (bytes: number) => void;
  /** A file grew from where an earlier request left it. */
  readonly onResumed: () => void;
};

/** Fills the item's folder with its files for both languages, going on from what it holds, and writes its record last. */
export function fetchItem(item: CatalogItem, fetching: Fetching): Promise<FolderRecord> {
  const { files, signal } = fetching;
  const folder = folderOf(item);
  return files.claim(folder, signal, async () => {
    // Another tab of a browser may have finished it meanwhile.
    const finished = await readWholeRecord(files, folder);
    return finished ?? fillFolder(item, await openUnfinished(files, folder, item), fetching);
  });
}

async function fillFolder(item: CatalogItem, earlier: Unfinished, fetching: Fetching): Promise<FolderRecord> {
  const { files, baseUrl, stallMs, signal, onBytes, onResumed } = fetching;
  const folder = folderOf(item);
  const saved = new Map(earlier.files.map((file) => [file.path, file]));
  let { fingerprint } = earlier;
  let savedBytes = earlier.files.reduce((sum, { bytes }) => sum + bytes, 0);
  /** The most that the whole item may take. */
  let room = savedBytes + (await onDisk(files.freeBytes)) - RESERVE_BYTES;

  function onFingerprint(latest: string | null): Promise<void> {
    fingerprint = latest;
    return saveUnfinished(files, folder, { paths: earlier.paths, files: [...saved.values()], fingerprint });
  }

  async function download(path: string, type: Medium | 'book'): Promise<SavedFile> {
    const name = `${saved.size}${/\.(png|webp|mp3|wav)$/i.exec(path)?.[0] ?? ENDINGS[type]}`;
    const most = type === 'book' ? LIMITS.bookBytes : LIMITS.itemBytes - savedBytes;
    room += await files.size(folder, name);
    if (item.sizeBytes > room) throw new DownloadError('storage');
    const onProgress = (bytes: number, total: number): void => {
      if (Math.max(bytes, total) > most) throw new DownloadError('too-large');
      if (savedBytes + Math.max(bytes, total) > room) throw new DownloadError('storage');
      onBytes(savedBytes + bytes);
    };
    await watched({ stallMs, signal, onProgress }, (transfer) =>
      files.download(urlOf(baseUrl, path), folder, name, {
        ...transfer,
        fingerprint,
        onFingerprint,
        onResumed,
      }),
    );
    return { path, name, bytes: await files.size(folder, name) };
  }

  async function keep(file: SavedFile): Promise<void> {
    if (saved.has(file.path)) return;
    savedBytes += file.bytes;
    saved.set(file.path, file);
    await onFingerprint(null);
  }

  async function discard(file: SavedFile): Promise<never> {
    await files.remove(folder, file.name);
    await onFingerprint(null);
    throw new DownloadError('bad-file');
  }

  async function fetchMedia(path: string | null, medium: Medium): Promise<void> {
    if (path === null || saved.has(path)) return;
    const file = await download(path, medium);
    const read = (start: number, length: number): Promise<Uint8Array> =>
      files.read(folder, file.name, start, length);
    await ((await isWhole({ size: file.bytes, read }, medium)) ? keep(file) : discard(file));
  }

  async function fetchBook(path: string): Promise<BookPage[]> {
    const file = saved.get(path) ?? (await download(path, 'book'));
    const pages = await readText(files, folder, file.name)
      .then(parseBook)
      .catch(() => discard(file));
    await keep(file);
    for (const page of pages) {
      await fetchMedia(page.imagePath, 'picture');
      await fetchMedia(page.audioTr, 'sound');
      await fetchMedia(page.audioEn, 'sound');
    }
    return pages;
  }

  const pages: FolderRecord['pages'] = { tr: [], en: [] };
  await fetchMedia(item.thumbPath, 'picture');
  await fetchMedia(item.thumbPathEn ?? null, 'picture');
  for (const language of LANGUAGES) {
    const path = remotePathOf(item, language);
    if (path === null) continue;
    if (item.kind === 'book') pages[language] = await fetchBook(path);
    else await fetchMedia(path, item.kind);
    await fetchMedia(captionPathOf(item, language), 'sound');
  }
  const record = { item, files: [...saved.values()], pages };
  // A browser may clear files when its disk is low.
  if (!(await holdsAll(files, folder, record))) {
    await files.remove(folder);
    throw new DownloadError('bad-file');
  }
  await onDisk(() => writeRecord(files, folder, record));
  await files.remove(folder, UNFINISHED_NAME);
  return record;
}
