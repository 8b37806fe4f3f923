import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Showing } from '@/kit/screen/showing';

import { TimesUpScreen } from '../../times-up/TimesUpScreen';
import { GateScreen } from '../GateScreen';

const mockGo = { open: jest.fn(), replace: jest.fn(), back: jest.fn(), home: jest.fn() };
jest.mock('../../routes', () => ({ useGo: () => mockGo }));
jest.mock('@/services/screen-time/screenTime', () => ({
  ...jest.requireActual('@/services/screen-time/screenTime'),
  isTimeUp: () => true,
}));
const listenForBack = jest.spyOn(BackHandler, 'addEventListener');

const withParams = (params: object) => ({ route: { params } }) as any;
const gate = <GateScreen {...withParams({ target: 'Grant' })} />;
const timesUp = <TimesUpScreen {...withParams({ date: '2027-03-10', sleepSince: null })} />;

async function show(element: ReactElement) {
  render(<Showing value>{element}</Showing>);
  await act(async () => undefined);
}

function activate(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it("gives a screen reader an action in place of the hold on Time's Up", async () => {
  await show(timesUp);
  activate('For grown-ups');
  expect(mockGo.open).toHaveBeenCalledWith('Gate', { target: 'Grant' });
});

it('lets a screen reader answer once the answers wake', async () => {
  await show(gate);
  const [, left, right] = /(\d) × (\d)/.exec(screen.getByRole('heading').props.children)!;
  const answer = String(Number(left) * Number(right));
  activate(answer);
  expect(mockGo.replace).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(1100));
  activate(answer);
  expect(mockGo.replace).toHaveBeenCalledWith('Grant');
});

if (Platform.OS === 'android') {
  it.each([
    ['leaves the gate unanswered', gate, 1],
    ["does nothing on Time's Up", timesUp, 0],
  ])("Android's Back %s", async (_, element, stepsBack) => {
    await show(element);
    const [, onBack] = listenForBack.mock.calls.at(-1)!;
    expect((onBack as () => boolean)()).toBe(true);
    expect(mockGo.back).toHaveBeenCalledTimes(stepsBack);
    expect(mockGo.replace).not.toHaveBeenCalled();
  });
}
