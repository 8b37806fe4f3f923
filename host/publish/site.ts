import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { join, sep } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import {
  type Catalog,
  CATALOG_PATH,
  type CatalogManifest,
  LIMITS,
  parseCatalog,
} from '../../src/services/content/catalog';
import { quoted, Refusal } from '../refusal';
import {
  type Edition,
  EDITION_NAME,
  folderOfListed,
  listingOf,
  MEDIA_FOLDER,
  READABLE,
  writeEdition,
} from './edition';

/** A phone may still be fetching from the catalog that it read before a spell offline. */
export const KEEP_OLD_DAYS = 30;
const DAY_MS = 86_400_000;

export async function readSiteCatalog(site: string): Promise<Catalog | null> {
  const path = join(site, CATALOG_PATH);
  if (!existsSync(path)) return null;
  const text = await readFile(path, 'utf8');
  try {
    return parseCatalog(text);
  } catch {
    throw new Refusal(
      `${quoted(path)} is not a catalog of this app. Move it away, or publish to another folder.`,
    );
  }
}

/** Writes every file, and only then the catalog that names them. It asks for no approval: `publish` does. */
export async function writeSite(site: string, version: number, editions: readonly Edition[]): Promise<void> {
  const text = JSON.stringify({ version, items: editions.map(listingOf) });
  if (editions.length > LIMITS.items || Buffer.byteLength(text) > LIMITS.catalogBytes)
    throw new Refusal(
      `Phones refuse a catalog of more than ${LIMITS.items} items or ${LIMITS.catalogBytes / 1e6} MB. Withdraw some items.`,
    );
  if (parseCatalog(text).skipped > 0)
    throw new Refusal('An item is past the limits of the catalog, so phones would skip it.');
  await mkdir(site, { recursive: true });
  for (const edition of editions) await writeEdition(site, edition);
  await writeFileAtomic(join(site, CATALOG_PATH), text, { mode: READABLE });
}

/** Stamps a catalog's folders with the last time that they were listed. */
export async function markListed(site: string, { items }: CatalogManifest, now: Date): Promise<void> {
  for (const folder of items.map(folderOfListed))
    if (EDITION_NAME.test(folder) && existsSync(join(site, folder)))
      await utimes(join(site, folder), now, now);
}

/** Deletes our own editions that have long been out of the catalog, and nothing else in the folder. */
export async function sweep(site: string, listed: ReadonlySet<string>, now: Date): Promise<void> {
  if (!existsSync(join(site, MEDIA_FOLDER))) return;
  for (const path of await readdir(join(site, MEDIA_FOLDER), { recursive: true })) {
    const folder = [MEDIA_FOLDER, ...path.split(sep)].join('/');
    if (!EDITION_NAME.test(folder) || listed.has(folder)) continue;
    const { mtimeMs } = await stat(join(site, folder));
    if (now.getTime() - mtimeMs > KEEP_OLD_DAYS * DAY_MS) await rm(join(site, folder), { recursive: true });
  }
}
