import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import * as v from 'valibot';

import { IdSchema } from '../src/services/content/catalog';
import { hashFiles, readJson } from './files';
import { filesOf, type Item, ItemSchema } from './item';
import { quoted, Refusal } from './refusal';

export const ITEM_FILE = 'item.json';
export const REVIEW_FILE = 'review.json';

const ReviewSchema = v.object({
  verdict: v.picklist(['approved', 'rejected']),
  by: v.pipe(v.string(), v.nonEmpty()),
  at: v.pipe(v.string(), v.isoTimestamp()),
  hash: v.string(),
  note: v.string(),
});

export type Review = v.InferOutput<typeof ReviewSchema>;

/** `changed` is an item that was reviewed as something it no longer is, and `damaged` one whose review cannot be read. */
export type Status = Review['verdict'] | 'waiting' | 'changed' | 'damaged';

export type Entry = {
  readonly id: string;
  readonly folder: string;
  readonly item: Item;
  readonly filesHash: string;
  /** Covers all that a phone would get: the id, titles, text and files. */
  readonly hash: string;
  readonly review: Review | null;
  readonly status: Status;
};

export type Shelf = {
  readonly entries: readonly Entry[];
  /** Why each unreadable item is unreadable. */
  readonly faults: readonly string[];
};

export function itemsFolder(library: string): string {
  return join(library, 'items');
}

async function readReview(folder: string, hash: string): Promise<Pick<Entry, 'review' | 'status'>> {
  try {
    const review = await readJson(join(folder, REVIEW_FILE), ReviewSchema);
    return {
      review,
      status: review === null ? 'waiting' : review.hash === hash ? review.verdict : 'changed',
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { review: null, status: 'damaged' };
  }
}

export async function readEntry(library: string, id: string): Promise<Entry> {
  const folder = join(itemsFolder(library), id);
  if (!v.is(IdSchema, id)) throw new Refusal(`${quoted(id)} is not an id: use a to z, digits and dashes.`);
  const item = await readJson(join(folder, ITEM_FILE), ItemSchema);
  if (!item) throw new Refusal(`There is no item ${quoted(id)} in ${quoted(library)}.`);
  const lost = filesOf(item).find((name) => !existsSync(join(folder, name)));
  if (lost) throw new Refusal(`${quoted(join(folder, lost))} is missing. Add the item again with --replace.`);
  const filesHash = await hashFiles(folder, filesOf(item));
  const hash = createHash('sha256').update(JSON.stringify({ id, item, filesHash })).digest('hex');
  return { id, folder, item, filesHash, hash, ...(await readReview(folder, hash)) };
}

export async function readLibrary(library: string): Promise<Shelf> {
  if (!existsSync(itemsFolder(library)))
    throw new Refusal(`Nothing has been added to ${quoted(library)}. Add an item, or name another --folder.`);
  const found = await readdir(itemsFolder(library), { withFileTypes: true });
  const ids = found
    .filter((each) => each.isDirectory() && !each.name.startsWith('.'))
    .map(({ name }) => name);
  const entries: Entry[] = [];
  const faults: string[] = [];
  for (const id of ids.sort()) {
    try {
      entries.push(await readEntry(library, id));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      faults.push(error.message);
    }
  }
  return { entries, faults };
}

export function needsReview({ status }: Entry): boolean {
  return status !== 'approved' && status !== 'rejected';
}

export function describeStatus({ status, review }: Entry): string {
  if (status === 'damaged') return `waiting for review, since its ${REVIEW_FILE} is damaged`;
  if (review === null) return 'waiting for review';
  if (status === 'changed') return 'changed since its review';
  return `${status} by ${review.by} on ${review.at.slice(0, 10)}${review.note && `: ${review.note}`}`;
}
