import fc from 'fast-check';

import { shuffled, TOUCH } from '@/kit/pure';

import { anyRandom, seededRandom } from '../../../../jest/seeded';
import { anyStage } from '../../../../jest/stages';
import { expectRoomFor } from '../../../../jest/targets';
import { layOut } from '../layout';
import { ANIMALS, arrive, couldShare, makeRound, nextPlay, TRIOS } from '../rules';

test('any round can be followed by three other animals, of whom no two could share a home', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      for (const last of TRIOS) {
        const { animals, homes } = makeRound(last, random);
        expect(new Set([...last, ...animals]).size).toBe(6);
        expect([...homes].sort()).toEqual([...animals].sort());
        expect(animals.filter((one) => animals.some((other) => couldShare(one, other)))).toEqual([]);
      }
    }),
    { numRuns: 20 },
  );
});

test('every animal comes often, and its home is in every place', () => {
  const random = seededRandom(1);
  const plays = [nextPlay(undefined, random)];
  while (plays.length < 300) plays.push(nextPlay(plays.at(-1), random));
  for (const animal of ANIMALS) {
    const places = plays.map(({ homes }) => homes.indexOf(animal)).filter((place) => place >= 0);
    expect(places.length).toBeGreaterThan(30);
    expect(new Set(places).size).toBe(3);
  }
});

test('whatever order they go home in, one that is waiting is picked until none is left', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      let play = nextPlay(undefined, random);
      for (const animal of shuffled(play.animals, random)) {
        expect(play.animals.filter((each) => !play.arrived.includes(each))).toContain(play.picked);
        play = arrive(play, animal);
      }
      expect(play.picked).toBeUndefined();
    }),
  );
});

test('the animals and the homes are full-sized pieces on every screen', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { animals, homes } = layOut(stage);
      expectRoomFor(stage, [...animals, ...homes], TOUCH.piece);
    }),
  );
});
