import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { syncPictures } from '../sync';

let root: string;
const pictures = (...path: string[]) => join(root, 'pictures', ...path);

function syncWithImports(...files: string[]) {
  writeFileSync(join(root, 'game.tsx'), files.map((file) => `import '@assets/pictures/${file}';`).join('\n'));
  return syncPictures(root, pictures());
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'pictures-'));
});
afterEach(() => rmSync(root, { recursive: true }));

test('renders an imported picture once, at 320 px on a clear ground', async () => {
  expect((await syncWithImports('red-apple.webp')).rendered).toEqual(['red-apple.webp']);
  const picture = sharp(pictures('red-apple.webp'));
  expect(await picture.metadata()).toMatchObject({ format: 'webp', width: 320, height: 320 });
  expect((await picture.stats()).channels[3]).toMatchObject({ min: 0, max: 255 });
  expect((await syncWithImports('red-apple.webp')).rendered).toEqual([]);
});

test('removes a picture that is no longer imported, but never one it could not make again', async () => {
  await syncWithImports('owl.webp', 'frog.webp');
  writeFileSync(pictures('our-own-drawing.webp'), '');
  await syncWithImports('owl.webp');
  expect(readdirSync(pictures()).sort()).toEqual(['our-own-drawing.webp', 'owl.webp']);
});

test('says where an unknown name is imported, suggests others and still renders the rest', async () => {
  const { problems, rendered } = await syncWithImports(
    'apple.webp',
    'constructor.webp',
    'owl.png',
    '../owl.webp',
    'owl.webp',
  );
  expect(problems).toEqual([
    expect.stringMatching(/game\.tsx imports "apple\.webp".*red-apple/),
    expect.stringContaining('"constructor.webp"'),
    expect.stringContaining('"owl.png"'),
    expect.stringContaining('"../owl.webp"'),
  ]);
  expect(rendered).toEqual(['owl.webp']);
});
