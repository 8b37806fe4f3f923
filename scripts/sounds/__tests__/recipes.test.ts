import { statSync } from 'node:fs';

import { listAssets } from '../../lib/asset-imports';
import { RECIPES } from '../recipes';
import { toMidi } from '../score';

const files = listAssets('assets/sounds');

test('every sound that ships has a recipe, and every recipe ships', () => {
  expect([...files].sort()).toEqual(
    Object.keys(RECIPES)
      .map((name) => `${name}.m4a`)
      .sort(),
  );
});

test('all the sounds together stay under 2 MB', () => {
  expect(files.reduce((bytes, file) => bytes + statSync(`assets/sounds/${file}`).size, 0)).toBeLessThan(2e6);
});

test('a score gives rests a step, bar lines none, and a chord one moment', () => {
  const [track] = toMidi([{ instrument: 'harp', notes: 'C5 - | C4+E4', stepSeconds: 0.5 }]).tracks;
  expect(track.notes.map(({ name, time }) => `${name} at ${time}`).sort()).toEqual([
    'C4 at 1',
    'C5 at 0',
    'E4 at 1',
  ]);
});

test('a score refuses what is not a note', () => {
  expect(() => toMidi([{ instrument: 'harp', notes: 'C5 H2' }])).toThrow('"H2"');
});
