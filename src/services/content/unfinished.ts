import * as v from 'valibot';

import type { CatalogItem } from './catalog';
import { onDisk } from './failure';
import { type FileStore, readText } from './fileStore';
import { SavedFileSchema } from './record';

export const UNFINISHED_NAME = 'unfinished.json';

/** Lies in an item's folder while it downloads, so that the next attempt or the next launch goes on from there. */
const UnfinishedSchema = v.object({
  /** The catalog's paths when it began. */
  paths: v.string(),
  /** The files that are whole. */
  files: v.array(SavedFileSchema),
  /** Of the next file, where a part of it is kept. */
  fingerprint: v.nullable(v.string()),
});

export type Unfinished = v.InferOutput<typeof UnfinishedSchema>;

export function saveUnfinished(files: FileStore, folder: string, unfinished: Unfinished): Promise<void> {
  return onDisk(() => files.writeText(folder, UNFINISHED_NAME, JSON.stringify(unfinished)));
}

/** What the folder holds of this item. A folder that holds anything else is emptied. */
export async function openUnfinished(
  files: FileStore,
  folder: string,
  item: CatalogItem,
): Promise<Unfinished> {
  const { kind, thumbPath, remotePathTr, remotePathEn, captionPathTr, captionPathEn } = item;
  const paths = [kind, thumbPath, remotePathTr, remotePathEn, captionPathTr, captionPathEn].join(':');
  const text = await readText(files, folder, UNFINISHED_NAME);
  const earlier = v.safeParse(v.pipe(v.string(), v.parseJson(), UnfinishedSchema), text);
  if (earlier.success && earlier.output.paths === paths) return earlier.output;
  const fresh = { paths, files: [], fingerprint: null };
  await files.remove(folder);
  await saveUnfinished(files, folder, fresh);
  return fresh;
}
