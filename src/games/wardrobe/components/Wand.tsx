import { type ReactElement, useRef } from 'react';

import {
  type Box,
  boxAround,
  centreOf,
  distanceToBox,
  Draggable,
  Drawing,
  type Move,
  Moving,
  placeDroppedOn,
  type Point,
  useDirector,
  useMove,
  useReduceMotion,
} from '@/kit';

import { SPARKLES, WAND } from '../art/room';
import { SWEEP_MS } from '../rules';
import { useStrings } from '../strings';

/** The sweep's way down the doll, in shares of her width and height, and when it gets to each place. */
const WAY = [
  { across: 0.3, down: 0.12, at: 0.14 },
  { across: 0.72, down: 0.26, at: 0.27 },
  { across: 0.62, down: 0.43, at: 0.4 },
  { across: 0.28, down: 0.56, at: 0.52 },
  { across: 0.42, down: 0.71, at: 0.64 },
  { across: 0.7, down: 0.84, at: 0.76 },
  { across: 0.42, down: 0.94, at: 0.88 },
];
const HOMEWARD_MS = 300;
const SPARKLE: Move = {
  frames: [
    { opacity: 0, scale: 0.5 },
    { opacity: 1, y: 3, at: 0.2 },
    { opacity: 0, y: 26 },
  ],
  ms: 1100,
  easing: 'ease-out',
};

function placeOn(doll: Box, { across, down }: (typeof WAY)[number]): Point {
  return { x: doll.x + doll.width * across, y: doll.y + doll.height * down };
}

function sweepMove(wand: Box, doll: Box): Move {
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
  return { frames: [{}, ...frames, {}], ms, easing: 'linear' };
}

/** Plays once as it mounts. */
export function SparkleTrail({ doll }: { readonly doll: Box }): ReactElement | null {
  if (useReduceMotion()) return null;
  return (
    <>
      {WAY.map((step) => (
        <Moving
          key={step.at}
          box={boxAround(placeOn(doll, step), doll.width * 0.8, doll.width * 0.48)}
          move={{ ...SPARKLE, delayMs: step.at * SWEEP_MS }}
        >
          <Drawing art={SPARKLES} />
        </Moving>
      ))}
    </>
  );
}

type WandProps = {
  readonly box: Box;
  readonly doll: Box;
  readonly sweeping: boolean;
  readonly onSweep: () => void;
};

/** A tap sends it down the doll by itself. Carried over her, it works once and stays in the child's hand. */
export function Wand({ box, doll, sweeping, onSweep }: WandProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const [move, play] = useMove();
  const waved = useRef(false);
  const wave = (): void => {
    if (!waved.current) onSweep();
    waved.current = true;
  };
  return (
    <Draggable
      box={box}
      label={t('wand')}
      testID="wand"
      onDown={() => {
        waved.current = false;
        effect('pickUp');
      }}
      onCarry={(at) => distanceToBox(at, doll) === 0 && wave()}
      onDrop={(at) => {
        if (distanceToBox(at, box) > 0 && placeDroppedOn(at, [doll]) === 0) wave();
        return false;
      }}
      onTap={() => {
        const spent = waved.current || sweeping;
        waved.current = false;
        if (spent) return;
        play(sweepMove(box, doll));
        onSweep();
      }}
    >
      <Moving move={move}>
        <Drawing art={WAND} />
      </Moving>
    </Draggable>
  );
}
