import { isSecondTap, type Press } from '../doubleTap';

const box = (x: number) => ({ x, y: 100, width: 56, height: 48 });
const tap = (control: string, time: number, x: number, left = 0): Press => ({
  control,
  time,
  place: { at: { x, y: 120 }, box: box(left) },
});
const first = tap('delete', 1000, 28);

it.each([
  ['the same button, at once', tap('delete', 1150, 30), false, true],
  ['the same button, 400 ms later', tap('delete', 1400, 30), false, true],
  ['the same button, after a pause', tap('delete', 1500, 30), false, false],
  ['the same button, by the keyboard', { control: 'delete', time: 1100, place: null }, false, true],
  ['the button that took its place', tap('neighbour', 1150, 50), false, true],
  ['a repeatable key that took its place', tap('rub out', 1150, 30), true, true],
  ['the key beside it', tap('next key', 1080, 70, 64), false, false],
  ['the same repeatable key', tap('delete', 1080, 28), true, false],
])('a tap on %s', (_, next, repeatable, ignored) => {
  expect(isSecondTap(first, next, repeatable)).toBe(ignored);
});
