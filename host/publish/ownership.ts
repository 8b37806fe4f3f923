import type { Catalog, CatalogItem } from '../../src/services/content/catalog';
import type { Entry } from '../library';
import { editionFolder, folderOfListed } from './edition';

/**
 * Names what a site lists that did not come from this content folder, and that publishing would therefore withdraw or
 * overwrite unasked. `history` is the folder's latest listing of each id; a site may be behind it, but never ahead.
 */
export function foreignItems(
  site: Catalog,
  history: readonly CatalogItem[],
  entries: readonly Entry[],
): string[] {
  const published = new Map(history.map((listing) => [listing.id, listing]));
  const held = new Map(entries.map((entry) => [entry.id, entry]));

  function isOurs(listing: CatalogItem): boolean {
    const { id, version } = listing;
    const [latest, entry] = [published.get(id), held.get(id)];
    if (latest && (latest.version > version || folderOfListed(latest) === folderOfListed(listing)))
      return true;
    // The history may be lost, while the very item that the site offers is here and still approved.
    return entry?.status === 'approved' && editionFolder({ entry, version }) === folderOfListed(listing);
  }

  return [
    ...site.items.filter((listing) => !isOurs(listing)).map(({ id }) => id),
    ...site.unreadable.map(({ id, position }) => id ?? `entry ${position}`),
  ];
}
