import { distance } from 'fastest-levenshtein';

import type { Language } from '@/constants/languages';

import { spellOut } from './words';

const MOST_ERRORS = 0.1;

/** Leaves only what can be heard. Writers differ on the Turkish circumflex and on how to spell the guides' names. */
function lettersOf(text: string, language: Language): string {
  const plain = spellOut(text, language).normalize('NFD').replaceAll('\u0302', '').normalize('NFC');
  const named = plain.replace(/\bbobb(y|ie|i)\b/g, 'bobi').replace(/\bella\b/g, 'ela');
  return named.replace(/[^\p{L}\d]/gu, '');
}

/** Letters added, dropped or changed in a transcript, as a share of the letters in the line. */
export function errorRate(words: string, heard: string, language: Language): number {
  const wanted = lettersOf(words, language);
  return distance(wanted, lettersOf(heard, language)) / Math.max(1, wanted.length);
}

export function isUnderstood(words: string, heard: string, language: Language): boolean {
  return errorRate(words, heard, language) <= MOST_ERRORS;
}
