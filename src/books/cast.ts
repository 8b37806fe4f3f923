import {
  bobiArt,
  type BobiPose,
  dot,
  alteredElaArt,
  type ElaPose,
  type DrawnFruit,
  FRUIT_SHAPES,
  group,
  oval,
  stroke,
  type Visitor,
  visitorArt,
  type VisitorMood,
} from '@/kit/pure';

/** Where a thing's own origin goes. A negative size faces it the other way, and `turn` is clockwise degrees. */
export type Spot = readonly [x: number, y: number, size?: number, turn?: number];

export function put([x, y, size = 1, turn = 0]: Spot, ...shapes: string[]): string {
  return group(`translate(${x} ${y}) rotate(${turn}) scale(${size} ${Math.abs(size)})`, ...shapes);
}

const LOOKING_UP = { head: { rotate: -10 }, gaze: { x: 6, y: -6 } };

const MOODS = {
  plain: [],
  gazing: [{ eyes: 'open' }, LOOKING_UP],
  surprised: [{ eyes: 'open', mouth: 'yawn' }, LOOKING_UP],
  glad: [{ eyes: 'happy', mouth: 'open' }],
} as const;

export function elaAt(spot: Spot, pose: ElaPose, mood: keyof typeof MOODS = 'plain'): string {
  const [face, stances] = MOODS[mood];
  return put(spot, alteredElaArt(pose, face, stances).markup);
}

export function bobiAt(spot: Spot, pose: BobiPose): string {
  return put(spot, bobiArt(pose).markup);
}

export function visitorAt(spot: Spot, visitor: Visitor, mood?: VisitorMood): string {
  return put(spot, visitorArt(visitor, mood).markup);
}

/** Give all the fruit at one distance the same size, and it is true to scale. */
export function fruitAt(spot: Spot, fruit: DrawnFruit): string {
  return put(spot, FRUIT_SHAPES[fruit]);
}

export function shadow(x: number, y: number, reach: number): string {
  return oval(x, y, reach, reach / 7, '#3B3026', 0.12);
}

/** A small friendly face about the origin, 70 wide. */
export function face(asleep: boolean = false): string {
  const eye = (x: number): string =>
    asleep
      ? stroke(`M${x - 7} -4q7 8 14 0`, '#4A3A30', 3)
      : oval(x, -5, 5.5, 7, '#4A3A30') + dot(x + 2, -8, 2, '#FFFFFF');
  const cheek = (x: number): string => oval(x, 9, 7, 5, '#F47C6E', 0.5);
  return eye(-17) + eye(17) + cheek(-28) + cheek(28) + stroke('M-7 11q7 8 14 0', '#4A3A30', 3);
}
