import { distance } from 'fastest-levenshtein';

import type { Language } from '@/constants/languages';

import type { Cue } from './cues';
import { spellOut } from './words';

/** What a recogniser made of a clip. */
export interface Hearing {
  /** The transcript, when it was told the language. */
  readonly heard: string;
  /** When it was not told: how likely it thought the line's own language, and its best guess. */
  readonly languageOdds?: number;
  readonly takenFor?: string;
}

const MOST_ERRORS = 0.1;
/** A take that sounds wholly foreign is as bad as one with this share of its letters wrong. */
const FOREIGN_ERRORS = 0.12;

/** Leaves only what can be heard. Writers differ on the Turkish circumflex and on how to spell the guides' names. */
export function lettersOf(text: string, language: Language): string {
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

/** Lower is better. A lone word is too short to tell a language by. */
export function badnessOf({ words, language }: Cue, { heard, languageOdds = 1 }: Hearing): number {
  const foreign = words.includes(' ') ? 1 - languageOdds : 0;
  return errorRate(words, heard, language) + FOREIGN_ERRORS * foreign;
}

export function isGoodTake(cue: Cue, hearing: Hearing): boolean {
  return badnessOf(cue, hearing) <= MOST_ERRORS;
}
