import fc from 'fast-check';

import { bobi, declareLines, ela } from '@/kit/voice/line';

import { cuesOf } from '../cues';
import { readable, toKokoroSymbols } from '../engines/english';
import { readingOf } from '../engines/reading';
import { errorRate, isUnderstood } from '../recognition';
import { describeMisheard, describeTotals } from '../report';
import { turkishPhonemes } from '../engines/turkish';

const turkishText = fc.string({ unit: fc.constantFrom(...'abcçdefgğhıijklmnoöprsştuüvyzİIÇĞ 3,!') });

describe('scoring a transcript', () => {
  test.each([
    ['en', 'Three apples!', '3 apples'],
    ['en', 'Ela and Bobi', 'Ella and Bobby'],
    ['en', 'Twenty-one, twelve.', '21 12'],
    ['tr', 'On iki inek.', '12 İnek'],
    ['tr', 'Ispanak nerede?', 'ıspanak nerede'],
    ['tr', 'Bu, be harfi.', 'Bu B harfi'],
    ['tr', 'Bu, Ğ.', 'Bu yumuşak G'],
    ['tr', 'Rüzgâr esti.', 'Rüzgar esti'],
  ] as const)('%s "%s" is the same as "%s"', (language, words, heard) => {
    expect(errorRate(words, heard, language)).toBe(0);
  });

  test('Turkish dots and cedillas count', () => {
    expect(errorRate('kuş sırtı', 'kus sirtı', 'tr')).toBe(2 / 8);
  });

  test('one letter in ten passes, and one in nine does not', () => {
    expect(isUnderstood('green trees', 'green tree', 'en')).toBe(true);
    expect(isUnderstood('green tree', 'green tre', 'en')).toBe(false);
  });

  test('silence and repeats are all error', () => {
    expect(errorRate('red ball', '', 'en')).toBe(1);
    expect(errorRate('red ball', 'red ball red ball', 'en')).toBe(1);
  });

  test('the report lists misheard lines and a share for each language', () => {
    const cues = cuesOf(Object.values(declareLines('a', { cat: ela('A cat.', 'Kedi.') })));
    const hearings = cues.map((cue) => ({ cue, heard: 'kedi', takenFor: 'tr' }));
    expect(describeMisheard(hearings)).toEqual(['en/a-cat: "A cat." was heard as "kedi" (100.0%)']);
    expect(describeTotals(hearings)).toEqual([
      'tr: 1 of 1 understood, 0.0% of letters wrong, 1 taken for tr',
      'en: 0 of 1 understood, 100.0% of letters wrong, 0 taken for en',
    ]);
  });
});

describe('phonemes', () => {
  test.each([
    ['Çiçek açıyor!', 'ʧɪʧˈek ɑʧˈɯjoɾ!'],
    ['Bakalım mı?', 'bɑkɑlˈɯm mə?'],
    ['Şimdi 3 çileği', 'ʃˈɪmdɪ ˈyʧ ʧɪlejˈɪ'],
    ['Sarı bir arı', 'sɑɾˈɯ bɪɾ ɑɾˈɯ'],
    ['Bir tane', 'bˈɪɾ tɑːnˈe'],
    ["Ela'nın B", 'elɑnˈɯn bˈe'],
  ])('%s', (text, phonemes) => {
    expect(turkishPhonemes(text)).toBe(phonemes);
  });

  test('no Turkish letter is left that Kokoro would drop, and no word has two stresses', () => {
    fc.assert(
      fc.property(turkishText, (text) => !/[gğışöüç\dA-Zİ]|ˈ[^ ,!]*ˈ/.test(turkishPhonemes(text))),
      { seed: 1 },
    );
  });

  test('only a lone word gets a lead-in, which ends where the word begins', () => {
    const { phonemes, leadIn } = readingOf('Dört.', 'tr');
    expect(leadIn).toBeGreaterThan(0);
    expect(phonemes.slice(leadIn)).toBe(' dˈøɾt.');
    expect(readingOf('Dört elma.', 'tr')).toMatchObject({ phonemes: 'dˈøɾt ɛlmˈɑ.', leadIn: 0 });
  });

  test('only the gaps between words and the end of a phrase are hurried', () => {
    const { phonemes, haste } = readingOf('Sarı mı?', 'tr');
    expect(haste.flatMap((factor, index) => (factor > 1 ? [phonemes.slice(index)] : []))).toEqual([
      ' mə?',
      'ə?',
    ]);
  });

  test('the letter A is told from the article', () => {
    expect(readable('A is for apple. Find A! A red ball.')).toBe('eigh is for apple. Find eigh! A red ball.');
  });

  test('English diphthongs become single symbols', () => {
    expect(toKokoroSymbols('həlˈoʊ bˈɜːd')).toBe('həlˈO bˈɜɹd');
  });
});

describe('cues', () => {
  test('a language without the line needs no clip, and a line exported twice needs one', () => {
    const { soft } = declareLines('abc', { soft: ela(null, 'Dağ.') });
    expect(cuesOf([soft, soft]).map(({ name }) => name)).toEqual(['tr/abc-soft']);
  });

  test.each([
    [{ hi: ela('Hi.', 'Selam.'), Hi: bobi('Hi.', 'Selam.') }, 'Two different lines'],
    [{ '../up': ela('Hi.', 'Selam.') }, 'names a file'],
    [{ blank: ela('Hi.', ' ') }, 'has no words'],
  ])('bad declarations are refused', (drafts, message) => {
    expect(() => cuesOf(Object.values(declareLines('a', drafts as never)))).toThrow(message);
  });
});
