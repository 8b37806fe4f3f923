// The formats that the host publishes (docs/catalog.md). The host's tools load this file too, so it imports nothing native.
import * as v from 'valibot';

import { tidy } from './tidy';

export const CATALOG_PATH = 'catalog.json';

export const LIMITS = {
  /** 2 kB for each item, which holds the longest id, titles and paths. */
  catalogBytes: 10_000_000,
  items: 5_000,
  bookBytes: 500_000,
  bookPages: 100,
  /** All the files of one item together, and so any one of them. */
  itemBytes: 1_000_000_000,
  idLength: 64,
  titleLength: 120,
  pathLength: 200,
  pageTextLength: 1_000,
} as const;

export const KINDS = ['video', 'picture', 'book'] as const;

export type Kind = (typeof KINDS)[number];

/** An id that can be a folder's name as it is. The content tool gives only these. */
export const IdSchema = v.pipe(v.string(), v.maxLength(LIMITS.idLength), v.regex(/^[A-Za-z0-9][\w.-]*$/));

/** A hand-written id may also hold spaces and accented Latin letters, which include every Turkish one. */
const WrittenIdSchema = v.pipe(
  v.string(),
  v.maxLength(LIMITS.idLength),
  v.regex(/^[A-Za-z0-9\u00c0-\u024f][\w. \u00c0-\u024f-]*$/),
);

/** Control characters, whatever has a meaning of its own in a URL, and what cannot be encoded in one. */
const NOT_IN_A_PATH = /[\x00-\x1f\x7f\\:?#%\ud800-\udfff]/;

function staysOnHost(path: string): boolean {
  return !NOT_IN_A_PATH.test(path) && path.split('/').every((part) => !/^[. ]*$/.test(part));
}

/** A file's place under the base URL, written as it is on the disk and not percent-encoded. */
const PathSchema = v.pipe(v.string(), v.maxLength(LIMITS.pathLength), v.check(staysOnHost));

const OptionalPath = v.nullish(PathSchema, null);
const Title = v.pipe(v.string(), v.maxLength(LIMITS.titleLength));
const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const CatalogItemSchema = v.pipe(
  v.object({
    id: WrittenIdSchema,
    kind: v.picklist(KINDS),
    titleTr: Title,
    titleEn: Title,
    thumbPath: PathSchema,
    /** Takes the place of `thumbPath` in English. */
    thumbPathEn: v.nullish(PathSchema),
    remotePathTr: OptionalPath,
    remotePathEn: OptionalPath,
    captionPathTr: v.nullish(PathSchema),
    captionPathEn: v.nullish(PathSchema),
    sizeBytes: v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.itemBytes)),
    version: Count,
    publishedAt: v.pipe(
      v.string(),
      v.maxLength(40),
      v.check((text) => !Number.isNaN(Date.parse(text))),
    ),
  }),
  v.check((item) => item.remotePathTr !== null || item.remotePathEn !== null),
);

export type CatalogItem = v.InferOutput<typeof CatalogItemSchema>;

export type CatalogManifest = { readonly version: number; readonly items: readonly CatalogItem[] };

const PageText = v.pipe(v.string(), v.maxLength(LIMITS.pageTextLength));

export const BookPageSchema = v.object({
  bookId: v.optional(v.string(), ''),
  index: Count,
  imagePath: PathSchema,
  audioTr: OptionalPath,
  audioEn: OptionalPath,
  textTr: v.nullish(PageText, ''),
  textEn: v.nullish(PageText, ''),
});

export type BookPage = v.InferOutput<typeof BookPageSchema>;

const Pages = v.pipe(
  v.array(v.pipe(v.unknown(), v.transform(tidy), BookPageSchema)),
  v.nonEmpty(),
  v.maxLength(LIMITS.bookPages),
);

const BookSchema = v.union([
  Pages,
  v.pipe(
    v.object({ pages: Pages }),
    v.transform((book) => book.pages),
  ),
]);

const ManifestSchema = v.object({
  version: v.fallback(v.pipe(v.unknown(), v.transform(Number), v.finite()), 0),
  items: v.array(v.unknown()),
});

const PATH_RULE =
  `a path inside the catalog's folder, of at most ${LIMITS.pathLength} characters, ` +
  'with no leading "/", no ".." and none of \\ : ? # %';
const TITLE_RULE = `text of at most ${LIMITS.titleLength} characters`;

/** What each field must be, in words for the catalog's author. */
const FIELD_RULES: Record<keyof CatalogItem, string> = {
  id: `at most ${LIMITS.idLength} letters, digits, spaces, "_", "." and "-", beginning with a letter or digit`,
  kind: '"video", "picture" or "book"',
  titleTr: TITLE_RULE,
  titleEn: TITLE_RULE,
  thumbPath: PATH_RULE,
  thumbPathEn: PATH_RULE,
  remotePathTr: PATH_RULE,
  remotePathEn: PATH_RULE,
  captionPathTr: PATH_RULE,
  captionPathEn: PATH_RULE,
  sizeBytes: `a number of bytes, at most ${LIMITS.itemBytes}`,
  version: 'a whole number',
  publishedAt: 'a date, such as 2025-03-31',
};

export type UnreadableEntry = {
  /** Its place in `items`, counted from 1. */
  readonly position: number;
  /** `null` when it has none that is text. */
  readonly id: string | null;
  /** Whole English sentences, one for each fault. */
  readonly reasons: readonly string[];
};

export type Catalog = CatalogManifest & {
  readonly unreadable: readonly UnreadableEntry[];
  /** How many entries are unreadable. */
  readonly skipped: number;
};

function reasonOf(issue: v.BaseIssue<unknown>): string {
  const field = issue.path?.[0]?.key as keyof CatalogItem | undefined;
  if (field === undefined) {
    return issue.type === 'check' ? 'It needs remotePathTr or remotePathEn.' : 'It is not an object.';
  }
  const value = issue.path?.[0]?.value;
  const found = value === undefined ? 'is missing' : `is ${JSON.stringify(value).slice(0, 80)}`;
  return `${field} ${found}, and must be ${FIELD_RULES[field]}.`;
}

function jsonOf(text: string, limit: number): unknown {
  if (text.length > limit) throw new Error(`The file is larger than ${limit} bytes.`);
  // Some editors begin a file with a byte order mark.
  return JSON.parse(text.replace(/^\ufeff/, ''));
}

/** Throws, saying why, when the whole is unusable. A bad entry, or a second one with the same id, is left out and named. */
export function parseCatalog(text: string): Catalog {
  const manifest = v.safeParse(ManifestSchema, jsonOf(text, LIMITS.catalogBytes));
  if (!manifest.success) throw new Error('The file needs an "items" list.');
  const { version, items: entries } = manifest.output;
  if (entries.length > LIMITS.items) throw new Error(`The file has more than ${LIMITS.items} items.`);

  const items = new Map<string, CatalogItem>();
  const unreadable: UnreadableEntry[] = [];
  entries.map(tidy).forEach((entry, index) => {
    const { success, output, issues } = v.safeParse(CatalogItemSchema, entry);
    if (success && !items.has(output.id)) return void items.set(output.id, output);
    unreadable.push({
      position: index + 1,
      id: v.is(v.object({ id: v.string() }), entry) ? entry.id : null,
      reasons: issues ? [...new Set(issues.map(reasonOf))] : ['An earlier entry has the same id.'],
    });
  });
  return { version, items: [...items.values()], unreadable, skipped: unreadable.length };
}

/** A book's pages in reading order. Throws when any page is bad, since a book with a gap cannot be read. */
export function parseBook(text: string): BookPage[] {
  return v.parse(BookSchema, jsonOf(text, LIMITS.bookBytes)).sort((a, b) => a.index - b.index);
}
