import { spellOut } from '../words';

/** Another reading of a letter, tried when a take is misheard. */
export type Accent = Readonly<Record<string, string>>;

/** Each letter as the nearest sound that Kokoro knows. Letters left out stand for themselves. */
// prettier-ignore
const SOUNDS: Accent = {
  a: 'ɑ', c: 'ʤ', ç: 'ʧ', g: 'ɡ', ğ: 'ː', ı: 'ɯ', i: 'ɪ', j: 'ʒ', ö: 'ø', r: 'ɾ', ş: 'ʃ', ü: 'y', y: 'j',
  â: 'ɑː', î: 'iː', û: 'uː', q: 'k', w: 'v', x: 'ks',
};

const VOWEL = /[aâeıiîoöuûü]/;
const UNSTRESSED_WORD = /^(d[ae]|ki|ve|m[ıiuü](s[ıiuü]n([ıiuü]z)?|y[ıiuü][mz]|yd[ıiuü])?)$/;
/** Before these, bir means "one" and is stressed. Elsewhere it means "a". */
const AFTER_A_NUMBER = /^([,.!?]| tane| nerede)/;
const STRESSED_FIRST =
  /^(merhaba|şimdi|hadi|haydi|nere|nasıl|bura|şura|ora[dsy]|işte|[şb]?öyle|yine|bugün|hangi|sonra|önce|belki|anne|aferin|harika|lütfen|ela$|bobi)/;
/** Endings that put the stress on the syllable before them. */
const UNSTRESSED_ENDING =
  /m[ıiuü]yor|(?<=[ıiuü])yor|(?<=.{3})(yl[ae]|yd[ıiuü]|ken)$|(?<=[ae]c[ae]ğ|[ıiuü]r|[dt][ae]y)[ıiuü][mz]$/;

/** The index of the stressed vowel: the last, unless the word or its ending says otherwise. */
function stressOf(word: string, following: string): number | undefined {
  if (UNSTRESSED_WORD.test(word)) return undefined;
  if (word === 'bir' && !AFTER_A_NUMBER.test(following)) return undefined;
  const vowels = [...word].flatMap((letter, index) => (VOWEL.test(letter) ? [index] : []));
  if (STRESSED_FIRST.test(word)) return vowels[0];
  const end = UNSTRESSED_ENDING.exec(word)?.index ?? word.length;
  return vowels.filter((index) => index < end).at(-1) ?? vowels[0];
}

function soundOf(word: string, index: number, accent: Accent): string {
  const letter = word.charAt(index);
  const next = word.charAt(index + 1);
  if (letter === 'ğ' && /[ei]/.test(word.charAt(index - 1))) return 'j';
  if (letter === 'ğ' && /[ou]/.test(word.charAt(index - 1)) && VOWEL.test(next)) return 'w';
  // Said alone, İ must stand well apart from I.
  if (word === 'i') return 'i';
  if (letter === 'e' && /[lmnr]/.test(next) && !VOWEL.test(word.charAt(index + 2))) return 'ɛ';
  // Given ɯ, Kokoro ends a question with a hiss.
  if (word === 'mı' && letter === 'ı') return 'ə';
  if (word === 'tane' && letter === 'a') return 'ɑː';
  if (word === 'evet' && next === 't') return 'ɛ';
  return accent[letter] ?? SOUNDS[letter] ?? letter;
}

/** Turkish is written as it is said, so its phonemes follow from its letters and a few rules of stress. */
export function turkishPhonemes(text: string, accent: Accent = {}): string {
  return spellOut(text, 'tr')
    .replace(/['’"“”]/g, '')
    .replaceAll('-', ' ')
    .replace(/\p{L}+/gu, (word, start: number, sentence: string) => {
      const stress = stressOf(word, sentence.slice(start + word.length));
      return [...word]
        .map((_, index) => (index === stress ? 'ˈ' : '') + soundOf(word, index, accent))
        .join('');
    });
}
