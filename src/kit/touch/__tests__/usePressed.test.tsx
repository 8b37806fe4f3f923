import { act, renderHook } from '@testing-library/react-native';

import { usePressed } from '../usePressed';

jest.useFakeTimers();

/** How often the look goes down, in three seconds of 50 ms taps at this interval. */
function pressesSeen(everyMs: number) {
  const { result } = renderHook(usePressed);
  let seen = 0;
  for (let ms = 0; ms < 3000; ms += everyMs) {
    if (!result.current.pressed) seen++;
    act(result.current.land);
    expect(result.current.pressed).toBe(true);
    act(() => jest.advanceTimersByTime(50));
    act(result.current.lift);
    act(() => jest.advanceTimersByTime(everyMs - 50));
  }
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current.pressed).toBe(false);
  return seen;
}

it.each([60, 100, 200, 300, 460, 600])('taps every %i ms show under three presses a second', (everyMs) => {
  expect(pressesSeen(everyMs)).toBeLessThan(9);
});

it('shows each of a few slow taps', () => {
  expect(pressesSeen(1000)).toBe(3);
});
