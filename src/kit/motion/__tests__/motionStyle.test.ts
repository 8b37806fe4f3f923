import { keyframesOf } from '../motionStyle';
import { APPEAR, HOP, WOBBLE } from '../moves';

it.each([WOBBLE, HOP, APPEAR])('turns a move into a fade under reduce motion', (move) => {
  expect(Object.values(keyframesOf(move, false, 1)!).every(({ transform }) => transform)).toBe(true);
  expect(Object.values(keyframesOf(move, true, 1)!).map(Object.keys)).toEqual(
    (move.calmFrames ?? move.frames).map(() => ['opacity']),
  );
});

it('plays nothing under reduce motion for a move that only travels', () => {
  expect(keyframesOf({ frames: [{}, { x: 40 }], ms: 300 }, true, 1)).toBeNull();
});

it('makes each take a different animation, so that it starts again', () => {
  expect(keyframesOf({ ...HOP, take: 1 }, false, 1)).not.toEqual(keyframesOf({ ...HOP, take: 2 }, false, 1));
});
