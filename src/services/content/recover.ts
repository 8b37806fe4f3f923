import type { FileStore } from './fileStore';
import { type ContentItem, folderOf, hasCopy, isPending, newItem, wanted } from './item';
import { copyOf, readWholeRecord } from './record';

export type Recovery = {
  readonly items: ContentItem[];
  /** Folders that nothing needs. */
  readonly strays: string[];
  /** The items whose folder is begun. */
  readonly unfinished: ContentItem[];
  /** The saved list lacked a whole item, so it may lack others too. */
  readonly damaged: boolean;
};

/** Makes the saved list agree with the disk, after the app was killed at any moment or the list was damaged. */
export async function recover(saved: readonly ContentItem[], files: FileStore): Promise<Recovery> {
  const folders = new Set(await files.folders());
  const items = new Map<string, ContentItem>();
  for (const item of saved) {
    const kept = hasCopy(item) && folders.delete(item.localPath);
    const now = kept ? item : { ...item, localPath: null, copy: null };
    if (item.status === 'available' || item.status === 'failed') items.set(item.id, now);
    else if (kept || item.listed) items.set(item.id, wanted(now));
  }

  const strays: string[] = [];
  const unfinished: ContentItem[] = [];
  const pending = new Map([...items.values()].filter(isPending).map((item) => [folderOf(item), item]));
  const unknown = new Set<string>();
  for (const folder of folders) {
    const record = await readWholeRecord(files, folder).catch(() => undefined);
    // A folder that could not be read may be whole, so it waits for another launch.
    if (record === undefined) continue;
    if (record === null || folderOf(record.item) !== folder) {
      const awaited = pending.get(folder);
      if (awaited) unfinished.push(awaited);
      else strays.push(folder);
      continue;
    }
    const { id, version } = record.item;
    const known = items.get(id);
    if (!known) unknown.add(id);
    const item = !known || (unknown.has(id) && version > known.version) ? newItem(record.item) : known;
    if (item.status === 'available' || (hasCopy(item) && folder !== folderOf(item))) {
      strays.push(folder);
      continue;
    }
    if (known?.localPath) strays.push(known.localPath);
    items.set(id, wanted({ ...item, localPath: folder, copy: copyOf(record) }));
  }
  return { items: [...items.values()], strays, unfinished, damaged: unknown.size > 0 };
}
