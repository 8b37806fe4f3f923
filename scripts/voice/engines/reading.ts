import type { Language } from '@/constants/languages';

import { englishPhonemes } from './english';
import { turkishPhonemes, type Accent } from './turkish';

/** What the model is given to say. */
export interface Reading {
  readonly phonemes: string;
  /** How much faster than the rest each phoneme is said. */
  readonly haste: readonly number[];
  /** The same for the silence before and after them. */
  readonly edgeHaste: number;
  /** This many phonemes at the start only lead in to the line, and are cut from the audio. */
  readonly leadIn: number;
}

/** "Şimdi sayalım:" and "The next one is:". The colon gives a silence to cut in. */
const LEAD_INS: Record<Language, string> = { tr: 'ʃˈɪmdɪ sɑjɑlˈɯm:', en: 'ðə nˈɛkst wˈʌn ɪz:' };
/** Kokoro draws out the end of a phrase and the gaps between words, and cuts the pauses short. */
const TURKISH_HASTE = { phraseEnd: 1.4, gap: 2, pause: 0.6, edge: 1.25 };

/** Kokoro puts stray syllables around a lone word, so it says one as the end of a sentence. */
export function leadInOf(words: string, language: Language): string | undefined {
  return /\s/.test(words.trim()) ? undefined : LEAD_INS[language];
}

export function readingOf(words: string, language: Language, accent?: Accent): Reading {
  const line = language === 'tr' ? turkishPhonemes(words, accent) : englishPhonemes(words);
  const leadIn = leadInOf(words, language);
  const phonemes = leadIn ? `${leadIn} ${line}` : line;
  const cut = leadIn?.length ?? 0;
  const haste = [...phonemes].map((phoneme, index) => {
    if (language === 'en' || (leadIn && index >= cut - 1)) return 1;
    if (/[,.!?] /.test(phonemes.slice(Math.max(0, index - 1), index + 2))) return TURKISH_HASTE.pause;
    if (phoneme === ' ') return TURKISH_HASTE.gap;
    return /^[^,.!?][,.!?]/.test(phonemes.slice(index)) ? TURKISH_HASTE.phraseEnd : 1;
  });
  return { phonemes, haste, edgeHaste: language === 'tr' ? TURKISH_HASTE.edge : 1, leadIn: cut };
}
