import type { ReactElement } from 'react';

import type { Move, Stance } from '@/kit/motion/moves';
import { Joint, Part, Puppet } from '@/kit/motion/puppet';
import { useReduceMotion } from '@/kit/motion/reduceMotion';
import type { Box } from '@/utils/geometry';

import { BIRD, FLOWER, PUDDLE, SNAIL } from '../art/playthings';

export type PlaythingProps = {
  readonly box: Box;
  /** Counts the touches since it last rested; 0 at rest. */
  readonly touches: number;
};

/** How a part that comes and goes should stand. Under reduce motion it only fades. */
function useHiding(hidden: boolean, tuckedAway: Stance): Stance {
  const calm = useReduceMotion();
  return hidden ? { ...(calm ? {} : tuckedAway), opacity: 0 } : {};
}

/** The move, played afresh for each touch. */
function each(touches: number, move: Move): Move | undefined {
  return touches > 0 ? { ...move, take: touches } : undefined;
}

const SWAY: Move = { frames: [{}, { rotate: 5 }, { rotate: -4 }, { rotate: 2 }, {}], ms: 1400 };

export function Flower({ box, touches }: PlaythingProps): ReactElement {
  return (
    <Puppet box={box} bounds={FLOWER.bounds}>
      <Joint pivot={{ x: 0, y: 0 }} move={each(touches, SWAY)}>
        <Part art={FLOWER.stem} />
        <Joint ms={500} to={{ opacity: touches > 0 ? 0 : 1 }}>
          <Part art={FLOWER.bud} />
        </Joint>
        <Joint
          ms={700}
          easing="ease-out"
          pivot={FLOWER.heart}
          to={useHiding(touches === 0, { scale: 0.3, rotate: -50 })}
        >
          <Part art={FLOWER.bloom} />
        </Joint>
      </Joint>
    </Puppet>
  );
}

export function Snail({ box, touches }: PlaythingProps): ReactElement {
  return (
    <Puppet box={box} bounds={SNAIL.bounds}>
      <Part art={SNAIL.ground} />
      <Joint ms={700} easing="ease-out" pivot={{ x: 0, y: -2 }} to={useHiding(touches === 0, { scale: 0.4 })}>
        <Part art={SNAIL.head} />
      </Joint>
      <Joint pivot={{ x: 0, y: -6 }} move={each(touches, SWAY)}>
        <Part art={SNAIL.shell} />
      </Joint>
    </Puppet>
  );
}

const SING: Move = {
  frames: [{}, { rotate: -14, y: -5 }, { rotate: -3 }, { rotate: -14, y: -5 }, {}],
  ms: 1300,
};
const FLUTTER: Move = { frames: [{}, { rotate: 55 }, { rotate: 5 }, { rotate: 55 }, {}], ms: 1300 };

export function Bird({ box, touches }: PlaythingProps): ReactElement {
  return (
    <Puppet box={box} bounds={BIRD.bounds}>
      <Part art={BIRD.house} />
      <Joint pivot={{ x: 0, y: -62 }} move={each(touches, SING)}>
        <Part art={BIRD.body} />
        <Joint pivot={{ x: 4, y: -90 }} move={each(touches, FLUTTER)}>
          <Part art={BIRD.wing} />
        </Joint>
      </Joint>
      <Joint
        ms={800}
        easing="ease-out"
        pivot={{ x: 34, y: -100 }}
        to={useHiding(touches === 0, { scale: 0.3 })}
      >
        <Part art={BIRD.song} />
      </Joint>
    </Puppet>
  );
}

const RINGS: readonly Move[] = [0, 350, 700].map((delayMs) => ({
  frames: [{ scale: 0.1, opacity: 0 }, { at: 0.1, scale: 0.3, opacity: 1 }, { opacity: 0 }],
  ms: 1700,
  delayMs,
  easing: 'ease-out',
}));
const DRIFT: Move = { frames: [{}, { x: 9, y: -3, rotate: 7 }, { x: 3, y: 2, rotate: -4 }, {}], ms: 2400 };

export function Puddle({ box, touches }: PlaythingProps): ReactElement {
  return (
    <Puppet box={box} bounds={PUDDLE.bounds}>
      <Part art={PUDDLE.water} />
      {touches > 0 &&
        RINGS.map((ring) => (
          <Joint key={ring.delayMs} pivot={{ x: 0, y: 8 }} move={each(touches, ring)}>
            <Part art={PUDDLE.ring} />
          </Joint>
        ))}
      <Joint pivot={{ x: 36, y: 0 }} move={each(touches, DRIFT)}>
        <Part art={PUDDLE.leaf} />
      </Joint>
    </Puppet>
  );
}
