import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { cutOff } from '../../../jest/paint';

const GAMES = join(__dirname, '..');
const TILES = readdirSync(GAMES)
  .map((game) => `${game}/tile.ts`)
  .filter((file) => existsSync(join(GAMES, file)));

test.each(TILES)('%s is whole, and loads nothing else of its game', async (file) => {
  const path = join(GAMES, file);
  expect(readFileSync(path, 'utf8')).not.toMatch(/from '\./);
  expect(await cutOff(Object.values(jest.requireActual(path)))).toEqual([]);
});
