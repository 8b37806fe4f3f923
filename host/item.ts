import * as v from 'valibot';

import { type Language, LANGUAGES } from '../src/constants/languages';
import { LIMITS } from '../src/services/content/catalog';

export const THUMBNAIL = 'thumb.jpg';
export const ENGLISH_THUMBNAIL = 'thumb-en.jpg';

export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = { tr: 'Turkish', en: 'English' };

export type PerLanguage<Value> = Record<Language, Value>;

export async function forEachLanguage<Value>(
  make: (language: Language) => Promise<Value>,
): Promise<PerLanguage<Value>> {
  return { tr: await make('tr'), en: await make('en') };
}

export const TitleSchema = v.pipe(
  v.string(),
  v.normalize(),
  v.trim(),
  v.nonEmpty('A title cannot be empty.'),
  v.maxLength(LIMITS.titleLength, `A title has at most ${LIMITS.titleLength} characters.`),
  v.regex(/^\P{Cc}*$/u, 'A title is one line of text.'),
);

const FileName = v.pipe(v.string(), v.regex(/^[a-z0-9-]+\.(jpg|mp4|m4a)$/));
const Files = v.object({ tr: v.nullable(FileName), en: v.nullable(FileName) });
const PageText = v.pipe(v.string(), v.maxLength(LIMITS.pageTextLength));
const PageSchema = v.object({
  picture: FileName,
  voice: Files,
  text: v.object({ tr: PageText, en: PageText }),
});
const title = v.object({ tr: TitleSchema, en: TitleSchema });

/** An item's `item.json`. File names are those of its own folder. */
export const ItemSchema = v.variant('kind', [
  // `thumbEn` has no default: a field added to an older item would change its hash and void its review.
  v.object({ kind: v.literal('video'), title, video: Files, thumbEn: v.optional(FileName) }),
  v.object({ kind: v.literal('picture'), title, picture: FileName, caption: Files }),
  v.object({
    kind: v.literal('book'),
    title,
    pages: v.pipe(v.array(PageSchema), v.nonEmpty(), v.maxLength(LIMITS.bookPages)),
  }),
]);

export type Item = v.InferOutput<typeof ItemSchema>;
export type Page = v.InferOutput<typeof PageSchema>;

function soundsIn(item: Item, language: Language): (string | null)[] {
  if (item.kind === 'book') return item.pages.map((page) => page.voice[language]);
  return [item.kind === 'video' ? item.video[language] : item.caption[language]];
}

/** The languages in which the app shows the item. A picture needs no caption. */
export function languagesOf(item: Item): Language[] {
  return LANGUAGES.filter((language) => item.kind === 'picture' || !soundsIn(item, language).includes(null));
}

/** Each file that plays, once. */
export function recordingsOf(item: Item): string[] {
  return [...new Set(LANGUAGES.flatMap((language) => soundsIn(item, language)))].filter(
    (name) => name !== null,
  );
}

export function thumbnailOf(item: Item, language: Language): string {
  return (item.kind === 'video' && language === 'en' && item.thumbEn) || THUMBNAIL;
}

export function filesOf(item: Item): string[] {
  const pages = item.kind === 'book' ? item.pages : item.kind === 'picture' ? [item] : [];
  const thumbnails = [THUMBNAIL, thumbnailOf(item, 'en')];
  return [...new Set([...thumbnails, ...pages.map((page) => page.picture), ...recordingsOf(item)])];
}
