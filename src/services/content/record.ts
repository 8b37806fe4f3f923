import { type Language, LANGUAGES } from '@/constants/languages';
import * as v from 'valibot';

import { type BookPage, BookPageSchema, type CatalogItem, CatalogItemSchema } from './catalog';
import { type FileStore, readText } from './fileStore';
import type { Copy } from './item';

const RECORD_NAME = 'item.json';

const Pages = v.array(BookPageSchema);

export const SavedFileSchema = v.object({ path: v.string(), name: v.string(), bytes: v.number() });

/** Written into an item's folder last of all. A folder with one is whole, and says what it is without the saved list. */
const RecordSchema = v.object({
  item: CatalogItemSchema,
  files: v.array(SavedFileSchema),
  pages: v.object({ tr: Pages, en: Pages }),
});

export type FolderRecord = v.InferOutput<typeof RecordSchema>;
export type SavedFile = FolderRecord['files'][number];

export function remotePathOf(item: CatalogItem, language: Language): string | null {
  return language === 'tr' ? item.remotePathTr : item.remotePathEn;
}

export function captionPathOf(item: CatalogItem, language: Language): string | null {
  if (item.kind !== 'picture') return null;
  return (language === 'tr' ? item.captionPathTr : item.captionPathEn) ?? null;
}

function audioOf(page: BookPage, language: Language): string | null {
  return language === 'tr' ? page.audioTr : page.audioEn;
}

export function copyOf({ item, files, pages }: FolderRecord): Copy {
  return {
    kind: item.kind,
    bytes: files.reduce((sum, { bytes }) => sum + bytes, 0),
    languages: LANGUAGES.filter(
      (language) => remotePathOf(item, language) && pages[language].every((page) => audioOf(page, language)),
    ),
  };
}

export function writeRecord(files: FileStore, folder: string, record: FolderRecord): Promise<void> {
  return files.writeText(folder, RECORD_NAME, JSON.stringify(record));
}

/** `null` when the folder is not whole. Rejects when the disk could not be read, which says nothing of the folder. */
export async function readWholeRecord(files: FileStore, folder: string): Promise<FolderRecord | null> {
  const text = await readText(files, folder, RECORD_NAME);
  const record = v.safeParse(v.pipe(v.string(), v.parseJson(), RecordSchema), text);
  return record.success && (await holdsAll(files, folder, record.output)) ? record.output : null;
}

/** False when a file is gone or has changed its size. */
export async function holdsAll(files: FileStore, folder: string, record: FolderRecord): Promise<boolean> {
  for (const { name, bytes } of record.files) if ((await files.size(folder, name)) !== bytes) return false;
  return true;
}
