import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Language } from '../../src/constants/languages';
import { writeJson } from '../files';
import { MAX_FLASHES_PER_SECOND } from '../flashes';
import { LANGUAGE_NAMES, languagesOf } from '../item';
import { readEntry, type Review, REVIEW_FILE } from '../library';
import { Refusal } from '../refusal';
import { barsApproval, reportOn } from './report';

/** `hash` is that of the item as the reviewer saw it, and `checked` the languages they went through. */
export type Decision = Omit<Review, 'at'> & { readonly checked: readonly Language[] };

/** The only way that an item is approved or rejected. */
export async function decide(library: string, id: string, decision: Decision, now: Date): Promise<void> {
  const { verdict, hash, note, checked } = decision;
  const by = decision.by.trim();
  const entry = await readEntry(library, id);
  if (!by) throw new Refusal('Give your name, which is kept with the decision.');
  if (hash !== entry.hash)
    throw new Refusal('This item changed while you were reviewing it. Go through it again.');
  if (verdict === 'approved') {
    if (barsApproval(await reportOn(entry)))
      throw new Refusal(
        `This flashes more than ${MAX_FLASHES_PER_SECOND} times a second, so it cannot be approved.`,
      );
    const missed = languagesOf(entry.item).find((language) => !checked.includes(language));
    if (missed) throw new Refusal(`Go through it in ${LANGUAGE_NAMES[missed]} before you approve it.`);
  }
  const review: Review = { verdict, by, at: now.toISOString(), hash, note: note.trim() };
  await writeJson(join(entry.folder, REVIEW_FILE), review);
}

/** Takes a decision back, to the review that the item had before it, or to none. */
export async function restoreReview(library: string, id: string, earlier: Review | null): Promise<void> {
  const file = join((await readEntry(library, id)).folder, REVIEW_FILE);
  await (earlier ? writeJson(file, earlier) : rm(file, { force: true }));
}
