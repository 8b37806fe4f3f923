import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import sharp from 'sharp';

import { addItem } from '../add/add';
import { readBookFolder } from '../add/bookFolder';
import { readLibrary } from '../library';
import { copySamples, judge, folderPerTest } from './support';

const at = folderPerTest();
const title = { tr: 'Kedi', en: 'Çağrı’s Cat' };
// Made by heif-enc: 128 by 64 pixels in Display P3, whose left half is sRGB's #f03020.
const HEIC = readFileSync('host/__tests__/display-p3.heic');
const plain = (background, width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 4, background } });

async function add(name, bytes, rest = {}) {
  writeFileSync(join(at.root, name), await bytes);
  const source = { kind: 'picture', picture: join(at.root, name.normalize()), caption: {} };
  const entry = await addItem(at.library, { source, title, ...rest });
  const picture = sharp(readFileSync(join(entry.folder, 'picture.jpg')));
  return {
    entry,
    metadata: await picture.metadata(),
    colour: [...(await picture.raw().toBuffer()).subarray(0, 3)],
  };
}

describe('a picture', () => {
  test('is stood upright and shrunk, and loses its location', async () => {
    const photo = plain('teal', 4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } });
    const { entry, metadata } = await add('-"Yağmur" İğne.JPG'.normalize('NFD'), photo.jpeg().toBuffer());
    expect(metadata).toMatchObject({ width: 1536, height: 2048 });
    expect([metadata.exif, metadata.xmp, metadata.orientation]).toEqual([undefined, undefined, undefined]);
    expect(entry).toMatchObject({ id: 'cagris-cat', status: 'waiting' });
  });

  test('in CMYK keeps its colour, and a transparent one stands on cream', async () => {
    const near = (colour) => colour.map((value) => expect.closeTo(value, -1.5));
    const print = await add('a.jpg', plain('#c86450').removeAlpha().toColourspace('cmyk').jpeg().toBuffer());
    expect([print.metadata.space, print.colour]).toEqual(['srgb', near([200, 100, 80])]);
    expect((await add('b.png', plain('#0000').png().toBuffer(), { id: 'b' })).colour).toEqual(
      near([251, 243, 230]),
    );
  });

  test.each(['IMG_1.HEIC', 'renamed.jpg'])('in HEIC is read with its true colours: %s', async (name) => {
    const { metadata, colour } = await add(name, HEIC);
    expect(metadata).toMatchObject({ format: 'jpeg', width: 128, height: 64, hasProfile: false });
    expect(colour).toEqual([0xf0, 0x30, 0x20].map((value) => expect.closeTo(value, -1.1)));
  });

  test.each([
    ['notes.jpg', 'words', 'not a JPEG'],
    ['empty.png', '', 'is empty'],
    ['IMG_1.HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'damaged'],
    ['IMG_2.HEIC', HEIC.subarray(0, -20), 'cut off'],
    ['cut.jpg', readFileSync('host/samples/items/sample-bird/picture.jpg').subarray(0, 20_000), 'cut off'],
  ])('that is bad is refused by name and cause, and nothing is left: %s', async (name, bytes, cause) => {
    await expect(add(name, bytes)).rejects.toThrow(new RegExp(`${name}.*${cause}`));
    expect(readdirSync(at.library)).toEqual([]);
  });

  test('replaces another only when told to and when it is good, and then needs a new review', async () => {
    await add('a.png', plain('red').png().toBuffer());
    await judge(at.library, 'cagris-cat');
    await expect(add('b.png', plain('blue').png().toBuffer())).rejects.toThrow('--replace');
    await expect(add('b.png', 'bad', { replace: true })).rejects.toThrow('cannot be used');
    expect(readdirSync(join(at.library, 'items/cagris-cat'))).toContain('review.json');
    expect((await add('b.png', plain('blue').png().toBuffer(), { replace: true })).entry.status).toBe(
      'waiting',
    );
  });

  test.each([
    ['sample-slow-snail', 'is a video, and a picture cannot replace it'],
    ['sample-fetch', 'is a book, and a picture cannot replace it'],
    ['sample-brid', 'no item “sample-brid” to replace'],
    [undefined, 'no item “cagris-cat” to replace'],
  ])('does not replace %s', async (id, message) => {
    copySamples(at.library);
    const before = await readLibrary(at.library);
    await expect(add('a.png', plain('red').png().toBuffer(), { id, replace: true })).rejects.toThrow(message);
    expect(await readLibrary(at.library)).toEqual(before);
  });

  test('replaces an item whose description is damaged', async () => {
    const { entry } = await add('a.png', plain('red').png().toBuffer());
    writeFileSync(join(entry.folder, 'item.json'), '{');
    await add('b.png', plain('blue').png().toBuffer(), { replace: true });
    expect(await readLibrary(at.library)).toMatchObject({ entries: [{ id: entry.id }], faults: [] });
  });

  test.each([
    [{ id: '../out' }, '--id'],
    [{ title: { tr: ' ', en: 'Cat' } }, 'Turkish title'],
  ])('with %j is refused', (rest, message) =>
    expect(add('a.png', plain('red').png().toBuffer(), rest)).rejects.toThrow(message),
  );
});

describe('a book folder', () => {
  function read(names, contents = {}) {
    mkdirSync(at.site);
    for (const name of names) writeFileSync(join(at.site, name), contents[name] ?? 'x');
    return readBookFolder(at.site);
  }

  test('is read in counting order, however its names and text were typed', () => {
    const names = ['Sayfa 10.JPG', 'sayfa 10_TR.mp3', 'Sayfa 02.png', 'Sayfa 2 tr.m4a', 'Sayfa 2-tr.txt'];
    const { cover, pages } = read([...names, 'Kapak.jpg', '.DS_Store', 'Thumbs.db', 'Sayfa 10.AAE'], {
      'Sayfa 2-tr.txt': '\ufeffYağmur\r\nyağıyor.\r\n'.normalize('NFD'),
    });
    expect([cover, ...pages.map(({ picture }) => picture)].map((path) => basename(path))).toEqual([
      'Kapak.jpg',
      'Sayfa 02.png',
      'Sayfa 10.JPG',
    ]);
    expect(pages[0].text).toEqual({ tr: 'Yağmur yağıyor.', en: '' });
  });

  test.each([
    [[], 'has no pages'],
    [['1.jpg'], 'has no narration'],
    [['1.jpg', '1-tr.m4a', '2.jpg'], 'Add “2-tr.m4a”'],
    [['1.jpg', '1-tr.m4a', '2-tr.m4a'], 'belongs to no page'],
    [['1.jpg', '1.png', '1-tr.m4a'], 'for the same page'],
    [['1.jpg', '1.m4a'], 'has no place in a book'],
  ])('of %j is refused', (names, message) => expect(() => read(names)).toThrow(message));

  test.each([Buffer.from('Ya\xf0mur', 'latin1'), Buffer.from('Rain', 'utf16le')])(
    'misreads no other encoding',
    (text) =>
      expect(() => read(['1.jpg', '1-tr.m4a', '1-tr.txt'], { '1-tr.txt': text })).toThrow('choosing UTF-8'),
  );
});
