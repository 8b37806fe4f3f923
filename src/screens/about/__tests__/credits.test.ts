import { readFileSync } from 'node:fs';

import { CREDITS } from '../credits';

const page = readFileSync('CREDITS.md', 'utf8');
const credits = Object.values(CREDITS).flat();

it.each(credits)('CREDITS.md names $work with the same makers and licence', ({ work, by, licence }) => {
  for (const words of [work, ...by.split(', '), licence]) expect(page).toContain(words);
});

it('credits a work from every table row and paragraph of CREDITS.md that gives a licence', () => {
  const passages = page.split(/\n\n|\n(?=\|)/);
  const licensed = passages.filter((text) => /^\|.*(CC0|CC BY|MIT|License)|Apache|RAIL/.test(text));
  expect(licensed.length).toBeGreaterThan(0);
  expect(licensed.filter((row) => !credits.some(({ work }) => row.includes(work)))).toEqual([]);
});
