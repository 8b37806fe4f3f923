import type { Language } from '@/constants/languages';

import { englishPhonemes } from './english';
import { turkishPhonemes, type Accent } from './turkish';

/** What the model is given to say. */
export interface Reading {
  readonly phonemes: string;
  /** How much faster than the rest each phoneme is said. */
  readonly haste: readonly number[];
  /** This many phonemes at the start only lead in to the line, and are cut from the audio. */
  readonly leadIn: number;
}

/** "Şimdi sayalım:" and "The next one is:". The colon gives a silence to cut in. */
const LEAD_INS: Record<Language, string> = { tr: 'ʃˈimdi sajalˈɯm:', en: 'ðə nˈɛkst wˈʌn ɪz:' };
/** Kokoro draws out the ə of a Turkish question's closing mı, and fills the time with a hiss. */
const CLOSING_HASTE = 1.35;

/** Kokoro puts stray syllables around a lone word, so it says one as the end of a sentence. */
export function leadInOf(words: string, language: Language): string | undefined {
  return /\s/.test(words.trim()) ? undefined : LEAD_INS[language];
}

export function readingOf(words: string, language: Language, accent?: Accent): Reading {
  const line = language === 'tr' ? turkishPhonemes(words, accent) : englishPhonemes(words);
  const leadIn = leadInOf(words, language);
  const phonemes = leadIn ? `${leadIn} ${line}` : line;
  const haste = [...phonemes].map((_, index) =>
    language === 'tr' && /^ə[,.!?]/.test(phonemes.slice(index)) ? CLOSING_HASTE : 1,
  );
  return { phonemes, haste, leadIn: leadIn?.length ?? 0 };
}
