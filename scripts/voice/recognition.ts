import type { Language } from '@/constants/languages';

import { spellOut } from './words';

export const MOST_ERRORS = 0.1;

/** Leaves only what can be heard. Writers differ on the Turkish circumflex and on how to spell the guides' names. */
function lettersOf(text: string, language: Language): string[] {
  const plain = spellOut(text, language).normalize('NFD').replaceAll('\u0302', '').normalize('NFC');
  return plain.replace(/\bbobb(y|ie|i)\b/g, 'bobi').replace(/\bella\b/g, 'ela').match(/[\p{L}\d]/gu) ?? [];
}

function editDistance(from: readonly string[], to: readonly string[]): number {
  let costs = Array.from({ length: to.length + 1 }, (_, index) => index);
  for (const letter of from) {
    const above = costs;
    let cost = above[0]! + 1;
    costs = [cost];
    to.forEach((other, index) => {
      cost = Math.min(cost + 1, above[index + 1]! + 1, above[index]! + Number(letter !== other));
      costs.push(cost);
    });
  }
  return costs[to.length]!;
}

/** Letters added, dropped or changed in a transcript, as a share of the letters in the line. */
export function errorRate(words: string, heard: string, language: Language): number {
  const wanted = lettersOf(words, language);
  return editDistance(wanted, lettersOf(heard, language)) / Math.max(1, wanted.length);
}

export function isUnderstood(words: string, heard: string, language: Language): boolean {
  return errorRate(words, heard, language) <= MOST_ERRORS;
}
