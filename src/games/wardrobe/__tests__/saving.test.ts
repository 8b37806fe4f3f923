import fc from 'fast-check';

import { CATEGORIES } from '../items';
import { dressedIn, fromShelf } from '../outfit';
import { restoreDolls, toSaved } from '../saving';
import { anyDolls, anyOutfit } from './arbitraries';

const NOTHING = { outfit: null, doll: null, dollOutfits: null };
const FIRST = restoreDolls(NOTHING);

test('every doll comes back as it was dressed', () => {
  fc.assert(fc.property(anyDolls, (dolls) => void expect(restoreDolls(toSaved(dolls))).toEqual(dolls)));
});

test("`outfit` holds the three ids of the current doll's items, and nothing else", () => {
  expect(toSaved({ ...FIRST, current: 'ali' }).outfit).toEqual({
    clothes: 'beach-clothes',
    shoes: 'sandals',
    glasses: 'no-glasses',
  });
});

test('an outfit saved by 0.1.0 opens on the first doll, in its shelf colours', () => {
  const outfit = { clothes: 'raincoat', shoes: 'rain-boots', glasses: 'goggles' };
  expect(restoreDolls({ ...NOTHING, outfit })).toEqual({
    current: 'mina',
    outfits: {
      ...FIRST.outfits,
      mina: {
        clothes: { item: 'raincoat', colour: 'yellow', pattern: 'plain' },
        shoes: { item: 'rain-boots', colour: 'red', pattern: 'plain' },
        glasses: { item: 'goggles', colour: 'blue', pattern: 'plain' },
      },
    },
  });
});

test('an unknown item falls back in its category alone', () => {
  const unknown = fc.constantFrom('space-suit', 'constructor');
  fc.assert(
    fc.property(anyOutfit, fc.constantFrom(...CATEGORIES), unknown, (outfit, category, item) => {
      const saved = toSaved(dressedIn(FIRST, { ...outfit, [category]: { ...outfit[category], item } }));
      expect(restoreDolls(saved).outfits.mina).toEqual({
        ...outfit,
        [category]: FIRST.outfits.mina[category],
      });
    }),
  );
});

test('an unknown doll, colour or pattern falls back, and no item crosses categories', () => {
  const clothes = { item: 'raincoat', colour: 'black', pattern: 'tartan' };
  const shoes = { item: 'goggles', colour: 'blue', pattern: 'dots' };
  const dolls = restoreDolls({
    outfit: null,
    doll: 'teddy',
    dollOutfits: { mina: { clothes, shoes, glasses: null } },
  });
  expect(dolls).toEqual(dressedIn(FIRST, { clothes: fromShelf('raincoat') }));
});
