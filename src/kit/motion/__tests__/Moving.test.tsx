import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { Showing } from '../../screen/showing';
import { HOP } from '../moves';
import { Moving } from '../Moving';

const mockStyles = [];
jest.mock('react-native-reanimated', () => ({
  createCSSAnimatedComponent: () => (props) => void mockStyles.push(props.style),
  css: { keyframes: (keyframes) => keyframes },
}));

const mounted = jest.fn();

function Child() {
  useEffect(() => void mounted(), []);
  return null;
}

const piece = (props, showing = true) => (
  <Showing value={showing}>
    <Moving testID="piece" {...props}>
      <Child />
    </Moving>
  </Showing>
);

const across = () => mockStyles.map(({ transform }) => transform[0].translateX);

beforeEach(() => {
  mockStyles.length = 0;
  mounted.mockClear();
});

it('asks nothing of Reanimated until it moves, and then keeps its children', () => {
  render(piece({ to: { x: 5 } }));
  screen.rerender(piece({ to: { x: 5 } }));
  expect(mockStyles).toEqual([]);
  screen.rerender(piece({ to: { x: 5 }, move: HOP }));
  expect(mockStyles.at(-1).animationDuration).toBe(HOP.ms);
  expect(mounted).toHaveBeenCalledTimes(1);
});

it.each([false, true])('eases from its first stance, and tells of each change once (ready: %s)', (ready) => {
  render(piece({ to: { x: 5 }, ready }));
  for (const x of [40, 40, 70]) screen.rerender(piece({ to: { x }, ready }));
  expect(across()).toEqual([5, 40, 70]);
  expect(screen.getByTestId('piece')).toHaveStyle({ transform: mockStyles[2].transform });
});

it('stops a loop while its screen is covered', () => {
  const move = { ...HOP, loop: true };
  render(piece({ move }));
  screen.rerender(piece({ move }, false));
  screen.rerender(piece({ move }));
  expect(mockStyles.map((style) => style.animationIterationCount)).toEqual([
    'infinite',
    undefined,
    'infinite',
  ]);
});

it('changes its native view as a move ends, so that a phone puts the view back', () => {
  render(piece({ move: HOP }));
  const { style } = screen.getByTestId('piece').props;
  screen.rerender(piece({}));
  expect(screen.getByTestId('piece').props.style).not.toEqual(style);
});
