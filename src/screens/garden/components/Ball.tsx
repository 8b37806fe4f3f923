import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { Moving } from '@/kit/motion/Moving';
import { FADE_IN, type Move } from '@/kit/motion/moves';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { art, oval } from '@/utils/art';
import { atOrigin, centreOf, inset, type Point } from '@/utils/geometry';

import { PAINT } from '../art/paints';
import { BALL } from '../art/playthings';
import { landingSpot } from '../fetchRules';
import type { GardenLayout } from '../layout';
import { useGardenStrings } from '../strings';
import { type Fetch, THROW_MS } from '../useFetch';

const SHADOW = art([0, 0, 100, 100], oval(50, 82, 28, 6, PAINT.shadow, 0.17));
const NO_FLICK: Point = { x: 0, y: 0 };
const DROP_MS = 650;
const SHADOW_FALLS: Move = { ...FADE_IN, delayMs: THROW_MS * 0.7 };

/** Two bounces and a roll, ending where the view is laid out. */
function thrownFrom({ x, y }: Point, height: number, ms: number): Move {
  const frames = Array.from({ length: 21 }, (_, index) => {
    const time = index / 20;
    const left = (1 - time) ** 1.6;
    const bounce = Math.abs(Math.sin(Math.min(time / 0.8, 1) * 2 * Math.PI)) * (1 - time) * height;
    return { x: x * left, y: y * left - bounce, rotate: x * left * 2 };
  });
  return { frames, calmFrames: FADE_IN.frames, ms, easing: 'linear' };
}

/** From Bobi's mouth back to the ball's own place. */
export function droppedFrom(mouth: Point, { ball, unit }: GardenLayout): Move {
  const home = centreOf(ball);
  return thrownFrom({ x: mouth.x - home.x, y: mouth.y - home.y }, 12 * unit, DROP_MS);
}

type BallProps = {
  readonly layout: GardenLayout;
  readonly fetch: Fetch | null;
  readonly drop: Move | undefined;
  readonly onThrow: (flick: Point) => void;
};

export function Ball({ layout, fetch, drop, onThrow }: BallProps): ReactElement {
  const t = useGardenStrings();
  const { effect } = useDirector();
  const { ball, unit } = layout;
  const drawn = inset(atOrigin(ball), ball.width * 0.18);
  const home = centreOf(ball);
  const spot = fetch ? landingSpot(layout, fetch.flick) : home;
  const lying = { ...ball, x: ball.x + spot.x - home.x, y: ball.y + spot.y - home.y };

  return (
    <>
      <Tappable
        box={ball}
        label={t('ball')}
        testID="prop-ball"
        enabled={!fetch}
        onDown={() => effect('bounce')}
        onEnd={({ start, at }, ending) =>
          ending !== 'cancel' && onThrow({ x: at.x - start.x, y: at.y - start.y })
        }
        onTap={() => onThrow(NO_FLICK)}
      >
        {!fetch && (
          <>
            <Drawing art={SHADOW} />
            <Moving move={drop}>
              <Drawing art={BALL} box={drawn} />
            </Moving>
          </>
        )}
      </Tappable>
      {fetch && fetch.step !== 'carry' && (
        <>
          <Moving box={lying} move={SHADOW_FALLS}>
            <Drawing art={SHADOW} />
          </Moving>
          <Moving
            box={lying}
            testID="thrown-ball"
            move={thrownFrom({ x: home.x - spot.x, y: home.y - spot.y }, 90 * unit, THROW_MS)}
          >
            <Drawing art={BALL} box={drawn} />
          </Moving>
        </>
      )}
    </>
  );
}
