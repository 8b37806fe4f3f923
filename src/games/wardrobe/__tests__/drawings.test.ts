import { cutOff } from '../../../../jest/paint';
import { LAYER_BOUNDS, layersOf, sittingDoll, standingDoll } from '../art/doll';
import { bowArt, hatArt } from '../art/hats';
import { shelved, tabPicture } from '../art/shelves';
import { TILE } from '../art/tile';
import { SPARKLES, WAND } from '../art/wand';
import { PALETTES, PATTERNS } from '../colours';
import { CATEGORIES, ITEMS } from '../items';
import { DOLLS, fromShelf, outfitOf } from '../outfit';
import { outingOf } from '../outings';
import { TOY_BOUNDS } from '../outings/layout';
import { EVERY_ITEM } from './arbitraries';

/** Between them they hold every item. */
const OUTFITS = ITEMS.clothes.map((_, index) => outfitOf((category) => fromShelf(ITEMS[category][index]!)));

test.each(DOLLS)('%s is cut off nowhere in any item, whole or in layers', async (doll) => {
  const drawings = OUTFITS.flatMap((outfit) => [
    standingDoll(doll, outfit),
    sittingDoll(doll, outfit),
    ...Object.entries(layersOf(doll, outfit)).map(([name, markup]) => ({ box: LAYER_BOUNDS[name], markup })),
  ]);
  expect(await cutOff(drawings.filter(({ markup }) => markup))).toEqual([]);
});

test('nothing on the shelves, nor the wand, the hats or the tile, is cut off', async () => {
  const onShelves = EVERY_ITEM.flatMap((item) => Object.values(shelved(fromShelf(item), 'mina')));
  const others = [...CATEGORIES.map(tabPicture), WAND, SPARKLES, TILE, hatArt('red'), bowArt('red')];
  expect(await cutOff([...onShelves, ...others].filter(({ markup }) => markup))).toEqual([]);
});

test('no toy of an outing is cut off', async () => {
  const steps = ITEMS.clothes.flatMap((id) => outingOf(id).toys.flatMap((toy) => toy.steps));
  const markups = steps.flatMap((step) => [
    step.look,
    step.cover,
    step.flourish?.markup,
    step.inBoots?.flourish.markup,
  ]);
  expect(await cutOff(markups.flatMap((markup) => (markup ? [{ box: TOY_BOUNDS, markup }] : [])))).toEqual(
    [],
  );
});

test.each(ITEMS.clothes)('each colour and pattern of the %s is a drawing of its own', (item) => {
  const pieces = PALETTES[item].flatMap((colour) => PATTERNS.map((pattern) => ({ item, colour, pattern })));
  expect(new Set(pieces.map((piece) => shelved(piece, 'mina').picture.markup)).size).toBe(24);
});

test('a bee keeps its yellow and black in every colour', () => {
  for (const colour of PALETTES['bee-costume']) {
    const { body } = layersOf('ali', {
      ...OUTFITS[0]!,
      clothes: { item: 'bee-costume', colour, pattern: 'dots' },
    });
    expect(body).toMatch(/fill="#FAD03F".*stroke="#3A3238"/);
  }
});
