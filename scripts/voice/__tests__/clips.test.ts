import { statSync } from 'node:fs';
import { join } from 'node:path';

import { describeFaults } from '../audit';
import { cuesOf, findLines } from '../cues';
import { Library } from '../library';

const root = join(__dirname, '../../..');
const library = new Library(join(root, 'assets/voice'));

test('every line has its clip, and no clip is stale or orphaned', () => {
  const cues = cuesOf(findLines(join(root, 'src')));
  expect(cues.map(({ name }) => name)).toContain('tr/garden-elaIntroduces');
  expect(describeFaults(cues, library)).toEqual([]);
});

test('all clips together stay under 14 MB', () => {
  const bytes = library.names().reduce((sum, name) => sum + statSync(library.fileOf(name)).size, 0);
  expect(bytes).toBeLessThan(14 * 2 ** 20);
});
