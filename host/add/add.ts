import { existsSync, renameSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import slugify from 'slugify';
import * as v from 'valibot';

import { IdSchema, type Kind, KINDS, LIMITS } from '../../src/services/content/catalog';
import { hashFiles, readJson, sizeOfFiles, withScratch, writeJson } from '../files';
import { filesOf, forEachLanguage, type Item, LANGUAGE_NAMES, TitleSchema } from '../item';
import { type Entry, ITEM_FILE, itemsFolder, readEntry } from '../library';
import { type Progress, QUIET } from '../progress';
import { quoted, Refusal } from '../refusal';
import { reportOn } from '../review/report';
import { prepare, type Source } from './prepare';

export type Addition = {
  readonly source: Source;
  readonly title: Item['title'];
  /** Made from the English title unless given. */
  readonly id?: string;
  readonly replace?: boolean;
};

function idFor({ id, title }: Addition): string {
  const chosen = id ?? slugify(title.en, { lower: true, strict: true }).slice(0, LIMITS.idLength);
  // Lower case only, since a phone's or a Mac's disk takes Rain and rain for one folder.
  if (v.is(IdSchema, chosen) && /^[a-z0-9_-]+$/.test(chosen)) return chosen;
  throw new Refusal(
    `${quoted(id ?? title.en)} makes no id. Give an --id of up to ${LIMITS.idLength} small letters (a to z), digits and dashes.`,
  );
}

async function requireReplaceable(home: string, id: string, kind: Kind): Promise<void> {
  if (!existsSync(home))
    throw new Refusal(
      `There is no item ${quoted(id)} to replace. Give the --id that “list” shows, or leave out --replace to add a new item.`,
    );
  // Replacing is also the way to mend an item, so one that no longer says what it is may be replaced by anything.
  const old = await readJson(join(home, ITEM_FILE), v.object({ kind: v.picklist(KINDS) })).catch(() => null);
  if (old && old.kind !== kind)
    throw new Refusal(
      `${quoted(id)} is a ${old.kind}, and a ${kind} cannot replace it. Give another --id, without --replace.`,
    );
}

/** The item appears whole and unreviewed, or not at all. */
export async function addItem(
  library: string,
  addition: Addition,
  progress: Progress = QUIET,
): Promise<Entry> {
  const title = await forEachLanguage(async (language) => {
    const checked = v.safeParse(TitleSchema, addition.title[language]);
    if (checked.success) return checked.output;
    throw new Refusal(`The ${LANGUAGE_NAMES[language]} title cannot be used. ${checked.issues[0].message}`);
  });
  const id = idFor(addition);
  const home = join(itemsFolder(library), id);
  if (addition.replace) await requireReplaceable(home, id, addition.source.kind);
  else if (existsSync(home))
    throw new Refusal(
      `There is already an item ${quoted(id)}. Give another --id, or --replace for a new version.`,
    );

  await withScratch(library, async (scratch) => {
    const folder = join(scratch, 'new');
    await mkdir(folder);
    const item = await prepare(addition.source, title, { folder, progress });
    if (sizeOfFiles(folder, filesOf(item)) > LIMITS.itemBytes)
      throw new Refusal(`Phones take no item above ${LIMITS.itemBytes / 1e6} MB. Cut it into shorter ones.`);
    await writeJson(join(folder, ITEM_FILE), item);
    await reportOn({ folder, item, filesHash: await hashFiles(folder, filesOf(item)) }, progress);
    await mkdir(itemsFolder(library), { recursive: true });
    // No Ctrl-C can be handled between these two.
    if (addition.replace && existsSync(home)) renameSync(home, join(scratch, 'old'));
    renameSync(folder, home);
  });
  return readEntry(library, id);
}
