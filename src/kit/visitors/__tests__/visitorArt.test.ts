import { cutOff } from '../../../../jest/paint';
import { VISITORS } from '../names';
import { VISITOR_MOODS, visitorArt } from '../visitorArt';

test.each(VISITORS)(
  'the %s looks different when pleased, and is cut off in neither mood',
  async (visitor) => {
    const [resting, pleased] = VISITOR_MOODS.map((mood) => visitorArt(visitor, mood));
    expect(pleased.markup).not.toBe(resting.markup);
    expect(await cutOff([resting, pleased])).toEqual([]);
  },
);
