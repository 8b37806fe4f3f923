// Reads a site as the app would, for someone who wrote its catalog by hand.
import { isUtf8 } from 'node:buffer';
import { existsSync, statSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import * as v from 'valibot';

import {
  type BookPage,
  CATALOG_PATH,
  type CatalogItem,
  parseBook,
  parseCatalog,
} from '../src/services/content/catalog';
import { isWhole, type Medium } from '../src/services/content/media';
import { locate } from './files';
import { quoted, Refusal } from './refusal';

export type Check = {
  readonly file: string;
  /** The entries that the app would offer and could download. */
  readonly good: readonly CatalogItem[];
  /** One for each other entry, in the catalog's order. */
  readonly faulty: readonly { readonly name: string; readonly reasons: readonly string[] }[];
};

const FORMATS: Record<Medium, string> = {
  picture: 'JPEG, PNG or WebP picture',
  video: 'MP4 video',
  sound: 'M4A, WAV or MP3 recording',
};

function causeOf(error: Error, text: string): string {
  if (v.isValiError(error))
    return 'It needs a "pages" list, in which each page has an "index" and an "imagePath"';
  const position = /position (\d+)/.exec(error.message)?.[1];
  const line = position ? `Line ${text.slice(0, Number(position)).split('\n').length}: ` : '';
  return `${line}${error.message.replace(/\s+/g, ' ').replace(/\.$/, '')}`;
}

async function readWith<Output>(parse: (text: string) => Output, file: string): Promise<Output> {
  const bytes = await readFile(file);
  // The app reads nothing else, and would show Turkish letters as question marks.
  if (!isUtf8(bytes)) throw new Refusal(`${quoted(file)} is not UTF-8 text. Save it again as UTF-8.`);
  const text = bytes.toString();
  try {
    return parse(text);
  } catch (error) {
    throw new Refusal(`${quoted(file)} cannot be read. ${causeOf(error as Error, text)}.`);
  }
}

/** Not `locate`, which forgives a spelling that a web server would not. */
function requireFile(site: string, path: string): string {
  const file = join(site, path);
  if (!existsSync(file) || !statSync(file).isFile()) throw new Refusal(`There is no file ${quoted(path)}.`);
  return file;
}

async function requireWhole(site: string, path: string, medium: Medium): Promise<void> {
  const handle = await open(requireFile(site, path));
  const read = async (start: number, length: number): Promise<Uint8Array> => {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, start);
    return buffer.subarray(0, bytesRead);
  };
  const whole = await isWhole({ size: (await handle.stat()).size, read }, medium).finally(() =>
    handle.close(),
  );
  if (!whole) throw new Refusal(`${quoted(path)} is not a whole ${FORMATS[medium]}.`);
}

async function faultsOf(site: string, item: CatalogItem): Promise<string[]> {
  const faults = new Set<string>();
  // The app leaves any other form to the device's own date parser.
  if (!/^\d{4}-\d\d-\d\d/.test(item.publishedAt))
    faults.add(
      `publishedAt is "${item.publishedAt}", which devices read differently. Write it as 2025-03-31.`,
    );
  async function checkEach(
    paths: (string | null | undefined)[],
    check: (path: string) => Promise<void>,
  ): Promise<void> {
    for (const path of new Set(paths)) {
      try {
        if (path) await check(path);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        faults.add(error.message);
      }
    }
  }
  const as = (medium: Medium) => (path: string) => requireWhole(site, path, medium);
  const pages: BookPage[] = [];
  const asBook = async (path: string): Promise<void> =>
    void pages.push(...(await readWith(parseBook, requireFile(site, path))));

  await checkEach([item.remotePathTr, item.remotePathEn], item.kind === 'book' ? asBook : as(item.kind));
  await checkEach([item.thumbPath, item.thumbPathEn, ...pages.map((page) => page.imagePath)], as('picture'));
  const narration = pages.flatMap((page) => [page.audioTr, page.audioEn]);
  await checkEach([item.captionPathTr, item.captionPathEn, ...narration], as('sound'));
  return [...faults];
}

/** Takes a site's folder or its catalog. Refuses a catalog of which the app could read nothing. */
export async function checkSite(path: string): Promise<Check> {
  const file = locate(existsSync(path) && statSync(path).isDirectory() ? join(path, CATALOG_PATH) : path);
  const { items, unreadable } = await readWith(parseCatalog, file);
  const left = new Map(unreadable.map((entry) => [entry.position, entry]));
  const [waiting, good, faulty] = [[...items], [] as CatalogItem[], [] as Check['faulty'][number][]];
  for (let position = 1; position <= items.length + unreadable.length; position++) {
    const item = left.has(position) ? undefined : waiting.shift();
    const id = (item ?? left.get(position))?.id;
    const reasons = item ? await faultsOf(dirname(file), item) : (left.get(position)?.reasons ?? []);
    if (item && reasons.length === 0) good.push(item);
    else faulty.push({ name: `Entry ${position}${id ? `, ${quoted(id)}` : ''}`, reasons });
  }
  return { file, good, faulty };
}
