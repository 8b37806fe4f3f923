import { LANGUAGES } from '@/kit/pure';

import { ALPHABETS } from '../alphabets';
import { askLines, tellLines } from '../lines';

test.each([
  ['en', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'abcdefghijklmnopqrstuvwxyz'],
  ['tr', 'ABCÇDEFGĞHIİJKLMNOÖPRSŞTUÜVYZ', 'abcçdefgğhıijklmnoöprsştuüvyz'],
] as const)('%s has its own alphabet, in order and in both cases', (language, capitals, smalls) => {
  expect(ALPHABETS[language].map(({ capital }) => capital).join('')).toBe(capitals);
  expect(ALPHABETS[language].map(({ small }) => small).join('')).toBe(smalls);
});

test.each(LANGUAGES)('in %s each letter has its own picture, and lines that name it', (language) => {
  const letters = ALPHABETS[language];
  expect(new Set(letters.map(({ picture }) => picture)).size).toBe(letters.length);
  for (const lines of [askLines, tellLines]) {
    const spoken = Object.entries(lines).filter(([, line]) => line.words[language] !== null);
    expect(spoken.map(([id]) => id)).toEqual(letters.map(({ id }) => id));
    for (const { id, capital } of letters)
      expect(lines[id].words[language]).toMatch(new RegExp(` ${capital === 'Ğ' ? 'G' : capital}[ ,.]`));
  }
});
