import type { Language } from '@/constants/languages';

import type { BookPage } from './catalog';
import type { FileStore } from './fileStore';
import { captionPathOf, readWholeRecord, remotePathOf } from './record';

/** An item's files in one language, as URIs on this device. */
export type Playable = {
  readonly thumb: string;
  /** The video or the picture. */
  readonly main: string;
  readonly caption: string | null;
  /** A book's pages in order, with URIs in place of `imagePath`, `audioTr` and `audioEn`. */
  readonly pages: readonly BookPage[];
};

/** Rejects when the folder is no longer whole, or has nothing in that language. */
export async function openFolder(files: FileStore, folder: string, language: Language): Promise<Playable> {
  const record = await readWholeRecord(files, folder);
  if (!record) throw new Error(`${folder} is not whole.`);
  const names = new Map(record.files.map(({ path, name }) => [path, name]));

  async function uriOf(path: string | null): Promise<string> {
    const name = names.get(path ?? '');
    if (name === undefined) throw new Error(`${folder} has no file for ${path}.`);
    return files.uri(folder, name);
  }

  const caption = captionPathOf(record.item, language);
  return {
    thumb: await uriOf((language === 'en' && record.item.thumbPathEn) || record.item.thumbPath),
    main: await uriOf(remotePathOf(record.item, language)),
    caption: caption && (await uriOf(caption)),
    pages: await Promise.all(
      record.pages[language].map(async (page) => ({
        ...page,
        imagePath: await uriOf(page.imagePath),
        audioTr: page.audioTr && (await uriOf(page.audioTr)),
        audioEn: page.audioEn && (await uriOf(page.audioEn)),
      })),
    ),
  };
}
