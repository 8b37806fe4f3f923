import fc from 'fast-check';

import { centreOf, TOUCH } from '@/kit/pure';

import { anyStage, expectRoomy } from '../../../../jest/stages';
import { layOutPiano } from '../layout';
import { keyUnder } from '../rules';

test('eight large keys and the guides fit any screen', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      const { keys, guides } = layOutPiano(stage);
      expect(keys).toHaveLength(8);
      expectRoomy(stage, [...keys, guides], TOUCH.control);
    }),
  );
});

test('a slide along the keyboard plays each key once, in order, though the finger trembles', () => {
  fc.assert(
    fc.property(anyStage, fc.integer({ min: 0, max: 2 }), (stage, tremble) => {
      const { keys } = layOutPiano(stage);
      const [from, to] = [centreOf(keys[0]), centreOf(keys[7])];
      const played = [];
      for (let step = 0; step <= 400; step++) {
        const shake = step % 2 === 0 ? tremble : -tremble;
        const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / 400 + shake;
        const key = keyUnder({ x: along('x'), y: along('y') }, keys, played.at(-1));
        if (key !== played.at(-1)) played.push(key);
      }
      expect(played).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
    }),
  );
});

test('a finger that slides off the keyboard lets go', () => {
  fc.assert(
    fc.property(anyStage, (stage) => {
      expect(keyUnder(centreOf(stage.leftCorner), layOutPiano(stage).keys, 0)).toBeUndefined();
    }),
  );
});
