import type { Language } from '@/constants/languages';

export type Speaker = 'ela' | 'bobi';

/** A sentence that a guide says. Its clip is `assets/voice/<language>/<id>.m4a`. */
export type Line = {
  readonly id: string;
  readonly speaker: Speaker;
  /** `null` where a language has no such line, as English has none for Ğ. */
  readonly words: Readonly<Record<Language, string | null>>;
};

type Draft = Omit<Line, 'id'>;

function spokenBy(speaker: Speaker): (en: string | null, tr: string | null) => Draft {
  return (en, tr) => ({ speaker, words: { en, tr } });
}

export const ela = spokenBy('ela');
export const bobi = spokenBy('bobi');

/** Names each line `<group>-<key>`. The voice script reads every file called `lines.ts` or `*Lines.ts`. */
export function declareLines<Key extends string>(
  group: string,
  drafts: Record<Key, Draft>,
): Record<Key, Line> {
  const lines = {} as Record<Key, Line>;
  for (const key in drafts) {
    const { speaker, words } = drafts[key];
    lines[key] = { speaker, words, id: `${group}-${key}` };
  }
  return lines;
}
