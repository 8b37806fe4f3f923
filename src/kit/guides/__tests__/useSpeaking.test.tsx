import { act, renderHook } from '@testing-library/react-native';

import { useSounding } from '../../sound/director';
import { useSpeaking } from '../useSpeaking';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function elaSpeaking() {
  useSounding.setState({ speaker: 'ela' });
  const { result } = renderHook(() => ({ mouth: useSpeaking('ela'), hand: useSpeaking('ela', 600) }));
  return (speaker, ms = 0) => {
    act(() => useSounding.setState({ speaker }));
    act(() => jest.advanceTimersByTime(ms));
    return result.current;
  };
}

it('stops the mouth at once, and holds the gesture only through a short silence', () => {
  const after = elaSpeaking();
  expect(after(null, 500)).toEqual({ mouth: false, hand: true });
  expect(after('ela', 2000)).toEqual({ mouth: true, hand: true });
  expect(after(null, 700)).toEqual({ mouth: false, hand: false });
});

it('ends the gesture as the other guide speaks', () => {
  expect(elaSpeaking()('bobi')).toEqual({ mouth: false, hand: false });
});
