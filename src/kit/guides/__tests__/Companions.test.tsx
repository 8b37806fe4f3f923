import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { art, dot } from '@/utils/art';

import { Showing } from '../../screen/showing';
import { Companions, SharedCompanions } from '../Companions';

const BOX = { x: 0, y: 0, width: 80, height: 140 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a small pair is still large enough to touch, and shows what is wanted', async () => {
  const onTap = jest.fn();
  const wanted = { id: 'ball', picture: art([0, 0, 10, 10], dot(5, 5, 5, '#F00')) };
  await render(
    <Showing value>
      <Companions box={BOX} wanted={wanted} onTap={onTap} />
    </Showing>,
  );
  await act(async () => jest.advanceTimersByTime(500));

  expect(screen.getByTestId('wanted-ball')).toBeTruthy();
  expect(screen.getByTestId('guide-dog')).toHaveStyle({ width: 64, height: 64 });
  await fireEvent(screen.getByTestId('guide-girl'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(onTap).toHaveBeenCalledTimes(1);
});

test('a shared pair answers for the latest `Companions`, and leaves when there is none', () => {
  const [inMenu, inMode] = [jest.fn(), jest.fn()];
  const shared = (children) => <SharedCompanions box={BOX}>{children}</SharedCompanions>;
  render(shared(<Companions key="menu" box={BOX} onTap={inMenu} />));
  screen.rerender(shared(<Companions key="mode" box={BOX} onTap={inMode} />));
  fireEvent(screen.getByTestId('guide-dog'), 'accessibilityAction');
  expect([inMenu.mock.calls.length, inMode.mock.calls.length]).toEqual([0, 1]);
  screen.rerender(shared(null));
  expect(screen.queryByTestId('guide-dog')).toBeNull();
});
