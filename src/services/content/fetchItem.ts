import { LANGUAGES } from '@/constants/languages';

import { urlOf } from './address';
import { type BookPage, type CatalogItem, LIMITS, parseBook } from './catalog';
import { DownloadError } from './failure';
import { type FileStore, readText } from './fileStore';
import { folderOf } from './item';
import { isWhole, type Medium } from './media';
import {
  captionPathOf,
  type FolderRecord,
  holdsAll,
  remotePathOf,
  type SavedFile,
  writeRecord,
} from './record';
import { watched } from './request';

/** Left free, so that settings and play time can still be saved. */
const RESERVE_BYTES = 10_000_000;

/** iOS chooses a player by the file's ending, which a remote path need not have. */
const ENDINGS = { picture: '.jpg', video: '.mp4', sound: '.m4a', book: '.json' } as const;

export type Fetching = {
  readonly files: FileStore;
  readonly baseUrl: string;
  readonly stallMs: number;
  readonly signal: AbortSignal;
  /** By remote path, the files that are whole. Given again on a retry, they are not fetched twice. */
  readonly saved: Map<string, SavedFile>;
  readonly onBytes: (bytes: number) => void;
};

/** Fills the item's folder with its files for both languages, and writes its record last. */
export async function fetchItem(item: CatalogItem, fetching: Fetching): Promise<FolderRecord> {
  const { files, baseUrl, stallMs, signal, saved, onBytes } = fetching;
  const folder = folderOf(item);
  let savedBytes = [...saved.values()].reduce((sum, { bytes }) => sum + bytes, 0);
  const room = savedBytes + (await onDisk(files.freeBytes())) - RESERVE_BYTES;
  if (item.sizeBytes > room) throw new DownloadError('storage');

  async function download(path: string, type: Medium | 'book'): Promise<SavedFile> {
    const name = `${saved.size}${/\.(png|webp|mp3|wav)$/i.exec(path)?.[0] ?? ENDINGS[type]}`;
    const most = type === 'book' ? LIMITS.bookBytes : LIMITS.itemBytes - savedBytes;
    const onProgress = (bytes: number, total: number): void => {
      if (Math.max(bytes, total) > most) throw new DownloadError('too-large');
      if (savedBytes + Math.max(bytes, total) > room) throw new DownloadError('storage');
      onBytes(savedBytes + bytes);
    };
    await watched({ stallMs, signal, onProgress }, (transfer) =>
      files.download(urlOf(baseUrl, path), folder, name, transfer),
    );
    return { path, name, bytes: await files.size(folder, name) };
  }

  function keep(file: SavedFile): void {
    if (!saved.has(file.path)) savedBytes += file.bytes;
    saved.set(file.path, file);
  }

  async function fetchMedia(path: string | null, medium: Medium): Promise<void> {
    if (path === null || saved.has(path)) return;
    const file = await download(path, medium);
    const read = (start: number, length: number): Promise<Uint8Array> =>
      files.read(folder, file.name, start, length);
    if (!(await isWhole({ size: file.bytes, read }, medium))) throw new DownloadError('bad-file');
    keep(file);
  }

  async function fetchBook(path: string): Promise<BookPage[]> {
    const file = saved.get(path) ?? (await download(path, 'book'));
    const pages = await readText(files, folder, file.name).then(parseBook).catch(badFile);
    keep(file);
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
  // Another tab of a browser clears unfinished folders as it starts.
  if (!(await holdsAll(files, folder, record))) {
    saved.clear();
    throw new DownloadError('transfer');
  }
  await onDisk(writeRecord(files, folder, record));
  return record;
}

function badFile(): never {
  throw new DownloadError('bad-file');
}

/** For a step that has no network in it. */
function onDisk<Result>(step: Promise<Result>): Promise<Result> {
  return step.catch(() => Promise.reject(new DownloadError('storage')));
}
