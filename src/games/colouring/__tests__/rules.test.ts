import fc from 'fast-check';

import { SIDE_EDGE, TOUCH } from '@/kit/pure';

import { anyStage, expectRoomy } from '../../../../jest/stages';
import { layOutColouring } from '../layout';
import { COLOURS } from '../palette';
import { PICTURE_IDS, SHEET } from '../pictures';
import {
  clear,
  fill,
  latestPicture,
  openPages,
  praiseFor,
  regionFinder,
  regionsOf,
  savedFrom,
  undo,
} from '../rules';

const FINGERTIP = 44;
const SMALLEST_SHEET = 330;
const BLANK = openPages(null).house;

const anyFills = fc.array(fc.tuple(fc.constantFrom(...regionsOf('house')), fc.constantFrom(...COLOURS)));
const anyPage = anyFills.map((fills) =>
  fills.reduce((page, [region, colour]) => fill(page, region, colour), BLANK),
);

test.each(PICTURE_IDS)('every region of the %s holds a whole fingertip on the smallest sheet', (id) => {
  const regionAt = regionFinder(id);
  const radius = ((FINGERTIP / 2) * SHEET.width) / SMALLEST_SHEET;
  const rim = Array.from({ length: 16 }, (_, step) => (step * Math.PI) / 8);
  const roomy = new Set();
  for (let x = 12; x <= 288; x += 2) {
    for (let y = 12; y <= 288; y += 2) {
      const region = regionAt({ x, y });
      const holds = (turn) =>
        regionAt({ x: x + radius * Math.cos(turn), y: y + radius * Math.sin(turn) }) === region;
      if (!roomy.has(region) && (!region || rim.every(holds))) roomy.add(region);
    }
  }
  expect(roomy).toEqual(new Set(regionsOf(id)));
});

test('undo takes back a fill or a clear, however often it was tapped', () => {
  fc.assert(
    fc.property(anyPage, (page) => {
      const painted = fill(page, 'roof', page.fills.roof === 'red' ? 'pink' : 'red');
      expect(undo(fill(painted, 'roof', painted.fills.roof))).toEqual(page);
      expect(clear(painted).fills).toEqual({});
      expect(undo(clear(clear(painted)))).toEqual(painted);
    }),
  );
  expect(undo(BLANK)).toBe(BLANK);
});

test('what is saved opens as it was', () => {
  fc.assert(
    fc.property(anyPage, (house) => {
      const saved = JSON.parse(JSON.stringify(savedFrom({ ...openPages(null), house })));
      expect(openPages(saved).house.fills).toEqual(house.fills);
    }),
  );
});

test('an unknown picture, region or colour is ignored alone', () => {
  const pages = openPages({
    dragon: { tail: 'red' },
    house: { roof: 'red', moat: 'green', door: 'constructor' },
  });
  expect(savedFrom(pages)).toEqual({ house: { roof: 'red' }, fish: {}, butterfly: {}, boat: {} });
});

function praiseWhileColouring(order, colourAt) {
  let page = BLANK;
  return order.map((region, index) => {
    const before = page;
    page = fill(page, region, colourAt(index));
    return praiseFor('house', before, page);
  });
}

test('in any order, a picture is praised half way and at the end, and not for colouring over', () => {
  const regions = regionsOf('house');
  fc.assert(
    fc.property(fc.shuffledSubarray(regions, { minLength: regions.length }), (order) => {
      const said = praiseWhileColouring([...order, ...order], (index) => COLOURS[index % 5]);
      expect(said.filter(Boolean)).toEqual(['lovely', 'finished']);
      expect(said[regions.length - 1]).toBe('finished');
    }),
  );
});

test('a page filled with white is not praised for its colours', () => {
  const said = praiseWhileColouring(regionsOf('house'), (index) => ['red', 'green'][index] ?? 'white');
  expect(said.filter(Boolean)).toEqual([]);
});

test('one undo takes back all that one stroke filled', () => {
  const first = fill(BLANK, 'door', 'pink', 1);
  const scribbled = ['sky', 'roof', 'wall', 'lawn'].reduce(
    (page, region) => fill(page, region, 'red', 2),
    first,
  );
  expect(Object.keys(scribbled.fills)).toHaveLength(5);
  expect(undo(scribbled).fills).toEqual(first.fills);
});

test('the last clear can be undone after any number of restarts, by way of what was coloured since', () => {
  const restart = (house) =>
    openPages(JSON.parse(JSON.stringify(savedFrom({ ...openPages(null), house })))).house;
  fc.assert(
    fc.property(anyPage, (page) => {
      const painted = fill(page, 'roof', 'red');
      expect(undo(restart(restart(clear(painted)))).fills).toEqual(painted.fills);
      const since = restart(fill(fill(clear(painted), 'door', 'pink'), 'sky', 'grey'));
      expect(undo(since).fills).toEqual({ door: 'pink' });
      expect(undo(undo(undo(since))).fills).toEqual(painted.fills);
    }),
  );
});

test('everything is large enough, inside the safe area and apart, on any screen', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { sheet, swatches, ...others } = layOutColouring(stage);
      expect(sheet.width).toBeGreaterThanOrEqual(SMALLEST_SHEET);
      expect(others.clear.x).toBeGreaterThanOrEqual(SIDE_EDGE);
      expect(swatches).toHaveLength(12);
      expectRoomy(stage, [sheet, ...swatches, ...Object.values(others)], TOUCH.control);
    }),
  );
});

test('the latest picture is the one last worked on, or else the most coloured', () => {
  const pages = openPages({
    house: { roof: 'red' },
    fish: { tail: 'red', sand: 'pink' },
    boat: { sky: 'white' },
  });
  expect([null, 'house', 'boat'].map((last) => latestPicture(pages, last))).toEqual([
    'fish',
    'house',
    'fish',
  ]);
  expect(latestPicture(openPages({ boat: { sky: 'white' } }), 'boat')).toBeUndefined();
});
