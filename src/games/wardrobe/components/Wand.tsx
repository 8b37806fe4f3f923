import { type ReactElement, useRef } from 'react';

import {
  type Box,
  centreOf,
  distance,
  distanceToBox,
  Draggable,
  Drawing,
  type Move,
  Moving,
  type Point,
  useDirector,
  useDragOffset,
  usePose,
  useReduceMotion,
} from '@/kit';

import { WAND } from '../art/wand';
import { useStrings } from '../strings';
import { createTouchTracker, SWEEP_MS } from '../wand';
import { Trail, Twinkle, TWINKLE_MS } from './Sparkles';

/** The sweep's way down the doll, in shares of its width and height, and when it gets to each place. */
const WAY = [
  { across: 0.3, down: 0.2, at: 0.18 },
  { across: 0.74, down: 0.36, at: 0.36 },
  { across: 0.28, down: 0.56, at: 0.54 },
  { across: 0.72, down: 0.74, at: 0.7 },
  { across: 0.4, down: 0.92, at: 0.86 },
];
const HOMEWARD_MS = 300;
/** A finger that slides less than this is still tapping the wand. */
const WAVING_AFTER = 44;
const SAME_LIFT_MS = 100;

const BECKON: Move = {
  frames: [{}, { y: -16, rotate: -16, scale: 1.15 }, { y: -16, rotate: 14, scale: 1.15 }, {}],
  calmFrames: [{ opacity: 1 }, { opacity: 0.5 }, { opacity: 1 }],
  ms: 1400,
  loop: true,
};

function placeOn(doll: Box, { across, down }: (typeof WAY)[number]): Point {
  return { x: doll.x + doll.width * across, y: doll.y + doll.height * down };
}

function sweepMove(wand: Box, doll: Box, take: number): Move {
  const home = centreOf(wand);
  const ms = SWEEP_MS + HOMEWARD_MS;
  const frames = WAY.map((step) => {
    const { x, y } = placeOn(doll, step);
    return {
      x: x - home.x - wand.width * 0.1,
      y: y - home.y + wand.height * 0.1,
      rotate: (step.across - 0.5) * 60,
      at: (step.at * SWEEP_MS) / ms,
    };
  });
  return { frames: [{}, ...frames, {}], ms, easing: 'linear', take };
}

/** Something that the carried wand can touch. It twinkles, and may change as well. */
export type Enchantable = { readonly box: Box; readonly enchant?: () => void };

type WandProps = {
  readonly box: Box;
  readonly doll: Box;
  readonly things: readonly Enchantable[];
  readonly beckoning: boolean;
  /** Returns false while the last sweep is still going. */
  readonly onSweep: () => boolean;
  readonly onDown: () => void;
};

/** A tap sends it down the doll by itself. Carried, it works on each thing that it comes to. */
export function Wand({ box, doll, things, beckoning, onSweep, onDown }: WandProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const calm = useReduceMotion();
  const offset = useDragOffset();
  const [sweep, showSweep] = usePose<number>();
  const [twinkle, showTwinkle] = usePose<Point>();
  const sweeps = useRef(0);
  const wavedUntil = useRef(-Infinity);
  const hand = useRef<{ from: Point; track?: ReturnType<typeof createTouchTracker<Enchantable>> }>(undefined);

  function carry(at: Point): void {
    const home = centreOf(box);
    offset.moveTo({ x: at.x - home.x, y: at.y - home.y });
    const held = (hand.current ??= { from: at });
    const gone = Math.max(distance(held.from, at), distanceToBox(at, box));
    if (gone > WAVING_AFTER) held.track ??= createTouchTracker(things);
    const thing = held.track?.(at, performance.now());
    if (!thing) return;
    showTwinkle(centreOf(thing.box), TWINKLE_MS);
    if (thing.enchant) thing.enchant();
    else effect('twinkle');
  }

  function tap(): void {
    // A wand that was waved and then put back in its place also ends as a tap.
    if (performance.now() - wavedUntil.current < SAME_LIFT_MS) return;
    if (onSweep()) showSweep(++sweeps.current, SWEEP_MS + TWINKLE_MS);
  }

  const resting = beckoning ? BECKON : undefined;
  return (
    <>
      <Draggable
        box={box}
        label={t('wand')}
        testID="wand"
        base={(held) => held && <Trail box={box} offset={offset} />}
        onDown={() => {
          hand.current = undefined;
          offset.moveTo({ x: 0, y: 0 });
          effect('pickUp');
          onDown();
        }}
        onCarry={carry}
        onDrop={() => {
          if (hand.current?.track) wavedUntil.current = performance.now();
          return false;
        }}
        onTap={tap}
      >
        <Moving move={sweep === undefined ? resting : sweepMove(box, doll, sweep)}>
          <Drawing art={WAND} />
        </Moving>
      </Draggable>
      {sweep !== undefined &&
        WAY.map((step) => (
          <Twinkle
            key={`${sweep} ${step.at}`}
            at={placeOn(doll, step)}
            width={doll.width * 0.8}
            delayMs={calm ? 0 : step.at * SWEEP_MS}
          />
        ))}
      {twinkle && <Twinkle key={`${twinkle.x} ${twinkle.y}`} at={twinkle} width={box.width * 1.2} />}
    </>
  );
}
