import { isAbsolute, join, relative, sep } from 'node:path';

import * as v from 'valibot';

import { type CatalogItem, CatalogItemSchema } from '../../src/services/content/catalog';
import { clearScratch, readJson, writeJson } from '../files';
import { type Entry, itemsFolder, readLibrary } from '../library';
import { quoted, Refusal } from '../refusal';
import { type Edition, editionFolder, folderOfListed, listingOf } from './edition';
import { foreignItems } from './ownership';
import { markListed, readSiteCatalog, sweep, writeSite } from './site';

/** The latest listing of all that was ever published, so that versions only rise, whatever folder they go to. */
const HISTORY_FILE = 'published.json';
const HistorySchema = v.object({ version: v.number(), items: v.array(CatalogItemSchema) });

export type Publication = {
  readonly version: number;
  readonly editions: readonly Edition[];
  readonly heldBack: readonly Entry[];
  /** Ids that the last catalog listed and this one does not. */
  readonly withdrawn: readonly string[];
  readonly faults: readonly string[];
};

export type PublishOptions = {
  /** Publishes over what came from another content folder, or was written by hand. */
  readonly takeOver?: boolean;
};

function holds(outer: string, inner: string): boolean {
  const way = relative(outer, inner);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

function editionOf(entry: Entry, latest: CatalogItem | undefined, now: Date): Edition {
  if (latest && folderOfListed(latest) === editionFolder({ entry, version: latest.version }))
    return { entry, version: latest.version, publishedAt: latest.publishedAt };
  return { entry, version: (latest?.version ?? 0) + 1, publishedAt: now.toISOString() };
}

/** Of two listings with one id, the higher version. */
function latestOf(listings: readonly CatalogItem[]): Map<string, CatalogItem> {
  return new Map([...listings].sort((a, b) => a.version - b.version).map((listing) => [listing.id, listing]));
}

const MOST_NAMED = 5;

function refusalOf(foreign: readonly string[], library: string, site: string): Refusal {
  const more = foreign.length > MOST_NAMED ? ` and ${foreign.length - MOST_NAMED} more` : '';
  return new Refusal(
    `Nothing was published: ${quoted(site)} offers items that did not come from ${quoted(library)} ` +
      `(${foreign.slice(0, MOST_NAMED).join(', ')}${more}), and they would be withdrawn or overwritten.\n` +
      'Name the content folder that they came from with --folder, or add --take-over to publish this one in their place.',
  );
}

/** Makes `site` offer exactly the items whose approval still holds. */
export async function publish(
  library: string,
  site: string,
  now: Date,
  { takeOver = false }: PublishOptions = {},
): Promise<Publication> {
  if (holds(site, library) || holds(itemsFolder(library), site))
    throw new Refusal(`${quoted(site)} is shared with unreviewed items. Publish to a folder of its own.`);
  const { entries, faults } = await readLibrary(library);
  const approved = entries.filter(({ status }) => status === 'approved');
  const before = await readSiteCatalog(site);
  await clearScratch(site);
  const history = await readJson(join(library, HISTORY_FILE), HistorySchema);
  const foreign = before && !takeOver ? foreignItems(before, history?.items ?? [], entries) : [];
  if (foreign.length > 0) throw refusalOf(foreign, library, site);
  if (approved.length === 0 && !(before && history))
    throw new Refusal(
      ['No item is approved, so nothing was published. Run “review” first.', ...faults].join('\n'),
    );

  const known = [...(before?.items ?? []), ...(history?.items ?? [])];
  const latest = latestOf(known);
  const editions = approved
    .map((entry) => editionOf(entry, latest.get(entry.id), now))
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
  const folders = editions.map(editionFolder);
  const highest = Math.max(before?.version ?? 0, history?.version ?? 0);
  const version = before?.items.map(folderOfListed).join() === folders.join() ? highest : highest + 1;

  const items = [...latestOf([...known, ...editions.map(listingOf)]).values()];
  await writeJson(join(library, HISTORY_FILE), { version, items });
  if (before) await markListed(site, before, now);
  await writeSite(site, version, editions);
  await sweep(site, new Set(folders), now);

  const listed = new Set(approved.map(({ id }) => id));
  return {
    version,
    editions,
    heldBack: entries.filter(({ id }) => !listed.has(id)),
    withdrawn: (before?.items ?? []).map(({ id }) => id).filter((id) => !listed.has(id)),
    faults,
  };
}
