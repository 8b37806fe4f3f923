import { type Language, LANGUAGES } from '@/constants/languages';
import * as v from 'valibot';

import { type Catalog, type CatalogItem, CatalogItemSchema, KINDS } from './catalog';
import { FAILURES } from './failure';

/** What is on the device. While a new version is on its way, this is still the old one. */
const CopySchema = v.object({
  kind: v.picklist(KINDS),
  bytes: v.number(),
  /** The languages that it can be played in. */
  languages: v.array(v.picklist(LANGUAGES)),
});

export const ContentItemSchema = v.intersect([
  CatalogItemSchema,
  v.object({
    /** `available` is an item that a parent deleted: everything else downloads by itself. */
    status: v.picklist(['available', 'queued', 'downloading', 'ready', 'failed']),
    /** The copy's folder, relative to the content folder. */
    localPath: v.nullable(v.string()),
    copy: v.nullable(CopySchema),
    failure: v.fallback(v.nullable(v.picklist(FAILURES)), null),
    /** False once the catalog no longer has it. */
    listed: v.fallback(v.boolean(), true),
  }),
]);

export type Copy = v.InferOutput<typeof CopySchema>;
export type ContentItem = Readonly<v.InferOutput<typeof ContentItemSchema>>;
export type ReadyItem = ContentItem & { readonly localPath: string; readonly copy: Copy };

const CHECK_EVERY_MS = 24 * 60 * 60 * 1000;

/** A last check in the future means that the clock was wrong, then or now. */
export function isCheckDue(lastCheck: string | null, now: number): boolean {
  return lastCheck === null || now < Date.parse(lastCheck) || now - Date.parse(lastCheck) > CHECK_EVERY_MS;
}

/** In ASCII, since file systems differ in how they spell other letters: `yağmur` is `ya~7zmur.v1`. */
export function folderOf({ id, version }: CatalogItem): string {
  const name = id.replace(/[^\w.-]/g, (letter) => `~${letter.charCodeAt(0).toString(36).padStart(2, '0')}`);
  return `${name}.v${version}`;
}

export function titleOf(item: CatalogItem, language: Language): string {
  return language === 'tr' ? item.titleTr : item.titleEn;
}

export function hasCopy(item: ContentItem): item is ReadyItem {
  return item.localPath !== null && item.copy !== null;
}

export function isPending({ status }: ContentItem): boolean {
  return status === 'queued' || status === 'downloading';
}

export function newestFirst(a: CatalogItem, b: CatalogItem): number {
  return Date.parse(b.publishedAt) - Date.parse(a.publishedAt) || (a.id < b.id ? -1 : 1);
}

/** Ready when its copy is all that there is to have, and otherwise queued. */
export function wanted(item: ContentItem): ContentItem {
  const complete = hasCopy(item) && (!item.listed || item.localPath === folderOf(item));
  const status = complete ? 'ready' : 'queued';
  return item.status === status ? item : { ...item, status, failure: null };
}

export function newItem(entry: CatalogItem): ContentItem {
  return { ...entry, status: 'queued', localPath: null, copy: null, failure: null, listed: true };
}

export function deleted(item: ContentItem): ContentItem {
  return { ...item, status: 'available', localPath: null, copy: null, failure: null };
}

/**
 * What was deleted stays so, what failed gets another chance, and what left the catalog keeps its copy.
 * An item whose entry cannot be read has not left, and stays as it was.
 */
export function mergeCatalog(items: readonly ContentItem[], catalog: Catalog): ContentItem[] {
  const unreadable = new Set(catalog.unreadable.map(({ id }) => id));
  const unlisted = new Map(items.map((item) => [item.id, item]));
  const merged = catalog.items.map((entry) => {
    const known = unlisted.get(entry.id);
    unlisted.delete(entry.id);
    if (!known) return newItem(entry);
    if (known.status === 'available') return deleted(newItem(entry));
    return wanted({ ...newItem(entry), localPath: known.localPath, copy: known.copy });
  });
  for (const item of unlisted.values()) {
    if (unreadable.has(item.id)) merged.push(item);
    else if (hasCopy(item)) merged.push(wanted({ ...item, listed: false }));
    else if (item.status === 'available') merged.push({ ...item, listed: false });
  }
  return merged;
}
