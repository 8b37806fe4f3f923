import { execFileSync } from 'node:child_process';

/** espeak-ng's symbols, and those that Kokoro was trained on. Order matters. */
// prettier-ignore
const RESPELLINGS: readonly (readonly [string | RegExp, string])[] = [
  ['eɪ', 'A'], ['aɪ', 'I'], ['aʊ', 'W'], ['ɔɪ', 'Y'], ['oʊ', 'O'], ['dʒ', 'ʤ'], ['tʃ', 'ʧ'],
  [/ɚɹ?/g, 'əɹ'], [/ɜːɹ?/g, 'ɜɹ'], ['ʔn̩', 'tᵊn'], ['ɾ', 'T'], ['o', 'ɔ'], ['r', 'ɹ'], ['ː', ''],
];

/** Respells the words that espeak-ng misreads: the dog's name, and the letter A where it is no article. */
export function readable(text: string): string {
  return text
    .replaceAll('’', "'")
    .replace(/\bBobi\b/g, 'Bobee')
    .replace(/(?<=\w,? )A\b|\bA(?= (is|for|and|as|says|starts|comes)\b|[,.!?])/g, 'eigh');
}

export function toKokoroSymbols(ipa: string): string {
  return RESPELLINGS.reduce((text, [from, to]) => text.replaceAll(from, to), ipa);
}

/** espeak-ng drops punctuation, which carries the melody, so it reads one clause at a time. */
export function englishPhonemes(text: string): string {
  return readable(text).replace(/[\p{L}\d][^,.!?;:…—]*/gu, (clause) => {
    const ipa = execFileSync('espeak-ng', ['-q', '--ipa', '-v', 'en-us'], {
      input: clause,
      encoding: 'utf8',
    });
    return toKokoroSymbols(ipa.trim().replace(/\s+/g, ' '));
  });
}
