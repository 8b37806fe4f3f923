import { act, render, screen } from '@testing-library/react-native';

import { motionStyles } from '../../../../jest/fakeCssDriver';
import { Coverable } from '../../screen/Coverable';
import { Showing } from '../../screen/showing';
import { useSounding } from '../../sound/director';
import { Bobi } from '../Bobi';
import { Ela } from '../Ela';
import { BOBI_POSES, ELA_POSES } from '../poses';

const BOX = { x: 0, y: 0, width: 80, height: 140 };

beforeEach(() => {
  jest.useFakeTimers();
  useSounding.setState({ speaker: null });
});
afterEach(() => jest.useRealTimers());

const show = (guide) => render(<Showing value>{guide}</Showing>);
const setSpeaker = (speaker) => act(() => useSounding.setState({ speaker }));
const moves = () =>
  [...motionStyles.values()].flatMap(({ animationName }) => JSON.stringify(animationName) ?? []);
const drawings = () =>
  screen.root
    .findAll(({ type }) => type === 'ViewManagerAdapter_ExpoImage')
    .map(({ props }) => props.source[0].uri);

it.each([
  ...ELA_POSES.map((pose) => ['ela', pose, Ela]),
  // His face is out of sight while he hides.
  ...BOBI_POSES.filter((pose) => pose !== 'hide').map((pose) => ['bobi', pose, Bobi]),
])('moves %s’s mouth for the length of a line, in the pose "%s"', (who, pose, Guide) => {
  show(<Guide box={BOX} pose={pose} />);
  const silent = moves();
  setSpeaker(who);
  expect(new Set(moves().filter((move) => !silent.includes(move))).size).toBe(1);
  setSpeaker(null);
  expect(moves()).toEqual(silent);
});

it('closes Ela’s mouth as her line ends, before her hand drops', () => {
  show(<Ela box={BOX} />);
  setSpeaker('ela');
  const speaking = drawings();
  setSpeaker(null);
  expect(drawings().filter((uri) => !speaking.includes(uri))).toHaveLength(1);
});

it('leaves a covered guide at rest during a line', () => {
  show(
    <Coverable covered ms={500}>
      <Ela box={BOX} />
    </Coverable>,
  );
  const resting = drawings();
  setSpeaker('ela');
  expect(drawings().filter((uri) => !resting.includes(uri))).toHaveLength(0);
});
