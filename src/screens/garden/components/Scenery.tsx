import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { TOUCH } from '@/constants/sizes';
import type { Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { distance, placeAt } from '@/utils/geometry';

import { drawLand, drawSky } from '../art/backdrop';
import { RAIN_REPEAT, rainArt, rainbowArt } from '../art/sky';
import { footOf } from '../layout';
import { RAIN_MS, RAINBOW_MS } from '../player/player';
import { useGardenStrings } from '../strings';
import { useGarden, useGardenState } from '../useGardenPlay';
import { OVER_ALL } from './layers';

function comesAndGoes(ms: number, opacity: number): Move {
  return { frames: [{ opacity: 0 }, { at: 0.14, opacity }, { at: 0.82, opacity }, { opacity: 0 }], ms };
}

const FALLING: Move = { frames: [{}, { y: RAIN_REPEAT }], ms: 900, easing: 'linear', loop: true };

function Rainbow(): ReactElement | null {
  const { layout, daylight } = useGarden();
  if (!useGardenState((state) => state.weather?.kind === 'rainbow')) return null;
  const art = rainbowArt(layout);
  return (
    <Moving
      box={art.box}
      move={comesAndGoes(RAINBOW_MS, daylight === 'night' ? 0.45 : 0.85)}
      testID="rainbow"
    >
      <Drawing art={art} />
    </Moving>
  );
}

export function Rain(): ReactElement | null {
  const { layout } = useGarden();
  if (!useGardenState((state) => state.weather?.kind === 'rain')) return null;
  const { screen, unit } = layout;
  const sheet = {
    x: 0,
    y: -RAIN_REPEAT * unit,
    width: screen.width,
    height: screen.height + RAIN_REPEAT * unit,
  };
  return (
    <Moving move={comesAndGoes(RAIN_MS, 1)} style={OVER_ALL} testID="rain">
      <Moving box={sheet} move={FALLING} unit={unit}>
        <Drawing art={rainArt(layout)} />
      </Moving>
    </Moving>
  );
}

export function Scenery(): ReactElement {
  const { layout, season, daylight } = useGarden();
  const sky = useMemo(() => drawSky(layout, daylight), [layout, daylight]);
  const land = useMemo(() => drawLand(layout, season, daylight), [layout, season, daylight]);
  return (
    <>
      <Drawing art={sky} box={sky.box} fit="stretch" />
      <Rainbow />
      <Drawing art={land} fit="stretch" testID={`season-${season}`} />
    </>
  );
}

/** The open grass, which takes the touches that reach nothing else. */
export function Lawn(): ReactElement {
  const t = useGardenStrings();
  const { layout, act, store } = useGarden();
  const view = useTouchTarget({
    backdrop: true,
    onDown: ({ at }) => act({ kind: 'press', on: 'lawn', at }),
    onEnd({ start, at }, ending) {
      // A palm that has lain still points nowhere, but a stroke does, where it ends.
      const pointed = ending === 'tap' || (ending === 'lift' && distance(start, at) > TOUCH.control);
      if (pointed) act({ kind: 'touch', on: 'lawn', at });
    },
  });
  // A screen reader has no point to give, so the guides cross to the other side.
  const button = useButtonRole(t('lawn'), () => {
    const { x, y } = store.getState().ela.trip.to;
    act({
      kind: 'touch',
      on: 'lawn',
      at: { x: footOf(layout[x < layout.meetingPoint.x ? 'cinema' : 'tree']).x, y },
    });
  });
  return <View ref={view} testID="lawn" collapsable={false} style={placeAt(layout.lawn)} {...button} />;
}
