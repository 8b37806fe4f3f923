import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { type Language, LANGUAGES } from '../../src/constants/languages';
import { LIMITS } from '../../src/services/content/catalog';
import { LANGUAGE_NAMES, type Page, type PerLanguage } from '../item';
import { quoted, Refusal } from '../refusal';

export const BOOK_FOLDER_HELP = `A book is a folder with these files for each page, read in the order of their names:
  1.jpg                  the picture
  1-tr.m4a  1-en.m4a     the narration, as any kind of recording
  1-tr.txt  1-en.txt     the words, shown when the sound is off (optional)
A picture named cover or kapak is the cover; otherwise the first page is.`;

/** As a `Page`, with the paths of the user's own files. */
export type BookSource = { readonly cover: string; readonly pages: readonly Page[] };

const PICTURE = /^\.(jpe?g|png|webp|avif|tiff?|gif|hei[cf]|hif)$/;
const RECORDING = /^\.(m4a|mp3|wav|aac|ogg|oga|opus|flac|aiff?|caf|amr|3gp|wma|webm|mp4|mov)$/;
/** An iPhone exports an `.aae` file of edits beside a photo. */
const LEFT_BY_THE_SYSTEM = /^(\.|~\$|thumbs\.db$|desktop\.ini$)|(~|\.aae)$/i;
const COVER = /^(cover|kapak)$/;

type Part = { readonly path: string; readonly page: string; readonly role: string };

/** Case, leading zeros and the way a letter is composed do not tell pages apart. */
function pageKey(name: string): string {
  return name
    .normalize()
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .trim();
}

function partOf(folder: string, file: string): Part {
  const path = join(folder, file);
  const { name, ext } = parse(pageKey(file));
  if (PICTURE.test(ext)) return { path, page: name.trim(), role: 'picture' };
  const [, page, language] = /^(.+?)[-_. ]+(tr|en)$/.exec(name) ?? [];
  if (page && ext === '.txt') return { path, page, role: `text ${language}` };
  if (page && RECORDING.test(ext)) return { path, page, role: `voice ${language}` };
  throw new Refusal(`${quoted(path)} has no place in a book. Rename or remove it.\n\n${BOOK_FOLDER_HELP}`);
}

function readPageText(path: string): string {
  const text = new TextDecoder().decode(readFileSync(path)).normalize().replace(/\s+/g, ' ').trim();
  if (/[\p{Cc}\ufffd]|^\{\\rtf/u.test(text))
    throw new Refusal(
      `${quoted(path)} is not plain UTF-8 text. Save it again, choosing UTF-8 as the encoding.`,
    );
  if (text.length > LIMITS.pageTextLength)
    throw new Refusal(
      `${quoted(path)} has more than ${LIMITS.pageTextLength} characters, too many for a page.`,
    );
  return text;
}

function assertNarrated(folder: string, pages: readonly Page[]): void {
  const narrated = LANGUAGES.filter((language) => pages.some(({ voice }) => voice[language]));
  if (narrated.length === 0) throw new Refusal(`${quoted(folder)} has no narration.\n\n${BOOK_FOLDER_HELP}`);
  for (const language of narrated) {
    const silent = pages.find(({ voice }) => !voice[language]);
    if (silent)
      throw new Refusal(
        `${quoted(silent.picture)} has no ${LANGUAGE_NAMES[language]} narration, though other pages do. ` +
          `Add ${quoted(`${parse(silent.picture).name}-${language}.m4a`)}.`,
      );
  }
}

export function readBookFolder(folder: string): BookSource {
  const parts = readdirSync(folder)
    .filter((file) => !LEFT_BY_THE_SYSTEM.test(file))
    .map((file) => partOf(folder, file));
  const find = (page: string, role: string): string | null =>
    parts.find((part) => part.page === page && part.role === role)?.path ?? null;
  const inBoth = <Value>(get: (language: Language) => Value): PerLanguage<Value> => ({
    tr: get('tr'),
    en: get('en'),
  });

  for (const { path, page, role } of parts) {
    const first = find(page, role) ?? path;
    if (first !== path)
      throw new Refusal(`${quoted(first)} and ${quoted(path)} are for the same page. Keep one.`);
    if (role !== 'picture' && (COVER.test(page) || !find(page, 'picture')))
      throw new Refusal(`${quoted(path)} belongs to no page: no page's picture has the same name.`);
  }
  const pages = parts
    .filter(({ page, role }) => role === 'picture' && !COVER.test(page))
    .sort((a, b) => a.page.localeCompare(b.page, 'tr', { numeric: true }))
    .map(({ path, page }) => ({
      picture: path,
      voice: inBoth((language) => find(page, `voice ${language}`)),
      text: inBoth((language) => {
        const file = find(page, `text ${language}`);
        return file ? readPageText(file) : '';
      }),
    }));
  if (!pages[0]) throw new Refusal(`${quoted(folder)} has no pages.\n\n${BOOK_FOLDER_HELP}`);
  if (pages.length > LIMITS.bookPages)
    throw new Refusal(
      `${quoted(folder)} has ${pages.length} pages, and a book has at most ${LIMITS.bookPages}.`,
    );
  assertNarrated(folder, pages);
  return { cover: parts.find(({ page }) => COVER.test(page))?.path ?? pages[0].picture, pages };
}
