import type { Family, Language, Line } from '@/kit/pure';

/** SVG markup from back to front, made only when it is to be seen. It is in the guides' units, with the ground at y = 0. */
export type Scene = () => readonly string[];

export type Illustration = Scene | { readonly uri: string };

/** A page of a bundled or a downloaded book. */
export type Page = {
  readonly image: Illustration;
  readonly audio: Readonly<Record<Language, Line | { readonly uri: string } | null>>;
  readonly text: Readonly<Record<Language, string | null>>;
};

/** A bundled book. */
export type Book = {
  readonly id: string;
  readonly title: Readonly<Record<Language, string>>;
  readonly family: Family;
  readonly cover: Scene;
  readonly pages: readonly Page[];
};

/** A page for each line, in the order in which the lines are declared. */
export function pagesOf<Key extends string>(
  lines: Record<Key, Line>,
  scenes: Record<NoInfer<Key>, Scene>,
): Page[] {
  return (Object.keys(lines) as Key[]).map((key) => ({
    image: scenes[key],
    audio: { en: lines[key], tr: lines[key] },
    text: lines[key].words,
  }));
}
