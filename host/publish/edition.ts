// An edition is one version of an item as phones see it: a folder that never changes, and a line in the catalog.
import { existsSync, renameSync } from 'node:fs';
import { chmod, copyFile, mkdir } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';

import type { Language } from '../../src/constants/languages';
import type { BookPage, CatalogItem } from '../../src/services/content/catalog';
import { hashFiles, sizeOfFiles, withScratch, writeJson } from '../files';
import { filesOf, languagesOf, type Page, THUMBNAIL } from '../item';
import type { Entry } from '../library';
import { quoted, Refusal } from '../refusal';

export const MEDIA_FOLDER = 'media';
export const EDITION_NAME = /^media\/[^/]+\/v\d+-[0-9a-f]{12}$/;
/** A web server runs as another user. */
export const READABLE = 0o644;
const ENTERABLE = 0o755;
const BOOK_FILE = 'book.json';

export type Edition = { readonly entry: Entry; readonly version: number; readonly publishedAt: string };

export function editionFolder({ entry, version }: Omit<Edition, 'publishedAt'>): string {
  return `${MEDIA_FOLDER}/${entry.id}/v${version}-${entry.hash.slice(0, 12)}`;
}

export function folderOfListed({ thumbPath }: CatalogItem): string {
  return posix.dirname(thumbPath);
}

function pathOf(edition: Edition, file: string | null): string | null {
  return file && `${editionFolder(edition)}/${file}`;
}

export function listingOf(edition: Edition): CatalogItem {
  const { entry, version, publishedAt } = edition;
  const { id, item, folder } = entry;
  const mainFile = (language: Language): string | null => {
    if (!languagesOf(item).includes(language)) return null;
    return item.kind === 'video' ? item.video[language] : item.kind === 'picture' ? item.picture : BOOK_FILE;
  };
  return {
    id,
    kind: item.kind,
    titleTr: item.title.tr,
    titleEn: item.title.en,
    thumbPath: `${editionFolder(edition)}/${THUMBNAIL}`,
    ...(item.kind === 'video' && item.thumbEn && { thumbPathEn: pathOf(edition, item.thumbEn) }),
    remotePathTr: pathOf(edition, mainFile('tr')),
    remotePathEn: pathOf(edition, mainFile('en')),
    ...(item.kind === 'picture' && {
      captionPathTr: pathOf(edition, item.caption.tr),
      captionPathEn: pathOf(edition, item.caption.en),
    }),
    sizeBytes: sizeOfFiles(folder, filesOf(item)),
    version,
    publishedAt,
  };
}

function bookPages(edition: Edition, pages: readonly Page[]): BookPage[] {
  return pages.map(({ picture, voice, text }, index) => ({
    bookId: edition.entry.id,
    index,
    imagePath: `${editionFolder(edition)}/${picture}`,
    audioTr: pathOf(edition, voice.tr),
    audioEn: pathOf(edition, voice.en),
    textTr: text.tr,
    textEn: text.en,
  }));
}

async function isIntact(folder: string, { item, filesHash }: Entry): Promise<boolean> {
  if (item.kind === 'book' && !existsSync(join(folder, BOOK_FILE))) return false;
  return (await hashFiles(folder, filesOf(item)).catch(() => null)) === filesHash;
}

/** Leaves an intact edition alone, and otherwise moves a checked copy into place in one step. */
export async function writeEdition(site: string, edition: Edition): Promise<void> {
  const { entry } = edition;
  const home = join(site, editionFolder(edition));
  if (await isIntact(home, entry)) return;
  await withScratch(site, async (scratch) => {
    const copy = join(scratch, 'new');
    await mkdir(copy);
    for (const name of filesOf(entry.item)) {
      await copyFile(join(entry.folder, name), join(copy, name));
      await chmod(join(copy, name), READABLE);
    }
    if (entry.item.kind === 'book') {
      await writeJson(join(copy, BOOK_FILE), { pages: bookPages(edition, entry.item.pages) });
      await chmod(join(copy, BOOK_FILE), READABLE);
    }
    if (!(await isIntact(copy, entry)))
      throw new Refusal(`${quoted(entry.id)} changed while it was being published. Review it again.`);
    await mkdir(dirname(home), { recursive: true });
    for (const folder of [join(site, MEDIA_FOLDER), dirname(home), copy]) await chmod(folder, ENTERABLE);
    if (existsSync(home)) renameSync(home, join(scratch, 'damaged'));
    renameSync(copy, home);
  });
}
