import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createStore } from 'zustand';

import { motionStyles } from '../../../../jest/fakeCssDriver';
import { ShowingScope } from '../../screen/ShowingScope';
import { HOP } from '../moves';
import { Moving } from '../Moving';
import { useReduceMotion } from '../reduceMotion';

const handedOver = jest.spyOn(motionStyles, 'set');
const styles = () => handedOver.mock.calls.map(([, style]) => style);
const mounted = jest.fn();

function Child() {
  useEffect(() => void mounted(), []);
  return null;
}

const piece = (props, showing = true) => (
  <ShowingScope showing={showing} isShowingNow={() => showing}>
    <Moving testID="piece" {...props}>
      <Child />
    </Moving>
  </ShowingScope>
);

const across = () => styles().map(({ transform }) => transform[0].translateX);

beforeEach(() => {
  handedOver.mockClear();
  mounted.mockClear();
});

it('asks nothing of Reanimated until it moves, and then keeps its children', () => {
  render(piece({ to: { x: 5 } }));
  screen.rerender(piece({ to: { x: 5 } }));
  expect(styles()).toEqual([]);
  screen.rerender(piece({ to: { x: 5 }, move: HOP }));
  expect(styles().at(-1).animationDuration).toBe(HOP.ms);
  expect(mounted).toHaveBeenCalledTimes(1);
});

it('eases from its first stance, and tells of each change once', () => {
  render(piece({ to: { x: 5 } }));
  for (const x of [40, 40, 70]) screen.rerender(piece({ to: { x } }));
  expect(across()).toEqual([5, 40, 70]);
  expect(screen.getByTestId('piece')).toHaveStyle({ transform: styles()[2].transform });
});

it('adds a nudge to its stance, also one that it mounts with', () => {
  const nudge = createStore(() => ({ x: 2 }));
  render(piece({ to: { x: 5 }, nudge }));
  screen.rerender(piece({ to: { x: 40 }, nudge }));
  nudge.setState(null, true);
  screen.unmount();
  nudge.setState({ x: 1 }, true);
  expect(across()).toEqual([5, 7, 42, 40]);
});

it('stops travelling as soon as reduce motion is turned on', () => {
  render(piece({ move: { frames: [{}, { x: 9 }], ms: 900, loop: true } }));
  useReduceMotion.setState(true, true);
  expect(styles().at(-1).animationDuration).toBeUndefined();
  useReduceMotion.setState(false, true);
  expect(styles().at(-1).animationDuration).toBe(900);
});

it('stops a loop while its screen is covered', () => {
  const move = { ...HOP, loop: true };
  render(piece({ move }));
  screen.rerender(piece({ move }, false));
  screen.rerender(piece({ move }));
  expect(styles().map((style) => style.animationIterationCount)).toEqual(['infinite', undefined, 'infinite']);
});

it('changes its native view as a move ends, so that a phone puts the view back', () => {
  render(piece({ move: HOP }));
  const { style } = screen.getByTestId('piece').props;
  screen.rerender(piece({}));
  expect(screen.getByTestId('piece').props.style).not.toEqual(style);
});
