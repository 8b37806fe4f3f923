// The formats that the host publishes (docs/catalog.md). The host's tools load this file too, so it imports nothing native.
import * as v from 'valibot';

export const CATALOG_PATH = 'catalog.json';

export const LIMITS = {
  catalogBytes: 2_000_000,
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

/** An id becomes a folder's name. */
export const IdSchema = v.pipe(v.string(), v.maxLength(LIMITS.idLength), v.regex(/^[A-Za-z0-9][\w.-]*$/));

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
    id: IdSchema,
    kind: v.picklist(KINDS),
    titleTr: Title,
    titleEn: Title,
    thumbPath: PathSchema,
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

const ManifestSchema = v.object({
  version: v.number(),
  items: v.pipe(v.array(v.unknown()), v.maxLength(LIMITS.items)),
});

const Pages = v.pipe(v.array(BookPageSchema), v.nonEmpty(), v.maxLength(LIMITS.bookPages));

const BookSchema = v.union([
  Pages,
  v.pipe(
    v.object({ pages: Pages }),
    v.transform((book) => book.pages),
  ),
]);

function parseText<Output>(schema: v.GenericSchema<unknown, Output>, text: string, limit: number): Output {
  if (text.length > limit) throw new Error(`The file is larger than ${limit} bytes.`);
  return v.parse(schema, JSON.parse(text), { abortEarly: true });
}

/** Throws when the whole is unusable. A bad item, or a second one with the same id, is left out and counted. */
export function parseCatalog(text: string): CatalogManifest & { readonly skipped: number } {
  const { version, items: entries } = parseText(ManifestSchema, text, LIMITS.catalogBytes);
  const items = new Map<string, CatalogItem>();
  for (const entry of entries) {
    const item = v.safeParse(CatalogItemSchema, entry, { abortEarly: true });
    if (item.success && !items.has(item.output.id)) items.set(item.output.id, item.output);
  }
  return { version, items: [...items.values()], skipped: entries.length - items.size };
}

/** A book's pages in reading order. Throws when any page is bad, since a book with a gap cannot be read. */
export function parseBook(text: string): BookPage[] {
  return parseText(BookSchema, text, LIMITS.bookBytes).sort((a, b) => a.index - b.index);
}
