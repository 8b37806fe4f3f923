import { type ReactElement, useRef } from 'react';

import { TOUCH } from '@/constants/sizes';
import { Bobi } from '@/kit/guides/Bobi';
import { Ela } from '@/kit/guides/Ela';
import type { GuideProps } from '@/kit/guides/Guide';
import { useGuideStrings } from '@/kit/guides/strings';
import type { Finger } from '@/kit/touch/router';
import { Tappable } from '@/kit/touch/Tappable';
import type { Speaker } from '@/kit/voice/line';
import type { Art } from '@/utils/art';
import { footedAt } from '@/utils/framing';
import { type Box, distance, type Point, type Size } from '@/utils/geometry';

import { CARRIED_ART, HATS } from '../art/carried';
import { footOf } from '../layout';
import { carriedBy, namesOf } from '../player/state';
import { STROKING } from '../scenes/guideScenes';
import { depthAt, GUIDE_SHAPES, touchBox } from '../standing';
import { useGarden, useGardenState } from '../useGardenPlay';
import { standingAt } from './layers';
import { Traveller } from './Traveller';

/** A finger that has travelled this far on Bobi is stroking him. */
const STROKE_LENGTH = 60;
/** Guides are stacked this much nearer than they stand, so that a toy in the same row does not hide their play. */
const FORWARD = { ela: 17, bobi: 16 };
const HANDLES = { ela: 'guide-girl', bobi: 'guide-dog' };

function useCarrying(who: Speaker): Art | undefined {
  const { season } = useGarden();
  return useGardenState((state) => {
    const piece = carriedBy(state, who);
    return piece && CARRIED_ART[namesOf(state, season)[piece]];
  });
}

function ElaFigure(props: GuideProps): ReactElement {
  const { season } = useGarden();
  const { gait, pose, facing, hat } = useGardenState((state) => state.ela);
  const carrying = useCarrying('ela');
  const shown = gait ? (carrying ? 'carry' : 'walk') : (pose ?? (carrying ? 'hold' : undefined));
  return (
    <Ela
      {...props}
      pose={shown}
      facing={facing}
      outfit={season}
      carrying={carrying}
      hat={hat ? HATS[hat] : undefined}
    />
  );
}

function BobiFigure(props: GuideProps): ReactElement {
  const { gait, pose, facing, hat } = useGardenState((state) => state.bobi);
  const carrying = useCarrying('bobi');
  return (
    <Bobi
      {...props}
      pose={gait ?? pose ?? undefined}
      facing={facing}
      carrying={carrying}
      hat={hat ? HATS[hat] : undefined}
    />
  );
}

function footedIn(outer: Size, inner: Size): Box {
  return footedAt(outer.width / 2, outer.height, inner);
}

export function GardenGuide({ who }: { readonly who: Speaker }): ReactElement {
  const t = useGuideStrings();
  const { layout, act } = useGarden();
  const trip = useGardenState((state) => state[who].trip);
  const walking = useGardenState((state) => state[who].gait !== null);
  const stroke = useRef<{ length: number; last?: Point }>({ length: 0 });

  function touch(): void {
    stroke.current = { length: 0 };
    act({ kind: 'touch', on: who });
  }

  function strokeOn({ start, at }: Finger): void {
    const before = stroke.current.length;
    stroke.current = { length: before + distance(stroke.current.last ?? start, at), last: at };
    if (before < STROKE_LENGTH && stroke.current.length >= STROKE_LENGTH) {
      act({ kind: 'scene', scene: { name: 'bobiRolls', steps: STROKING } });
    }
  }

  const Figure = who === 'ela' ? ElaFigure : BobiFigure;
  const { width, height } = GUIDE_SHAPES[who];
  const size = { width: width * layout.guideScale, height: height * layout.guideScale };
  // The whole guide shrinks toward the fence, so the touch area is laid out that much larger.
  const depth = depthAt(layout, trip.to.y);
  const reach = touchBox(layout, who, trip.to);
  const nearest = walking ? Math.max(trip.from.y, trip.to.y) : trip.to.y;
  const behindTree = nearest < footOf(layout.tree).y;
  // There they leave its crown to be a door.
  const tall = behindTree ? TOUCH.control : reach.height;
  const area = { width: reach.width / depth, height: tall / depth };
  return (
    <Traveller
      trip={trip}
      size={size}
      scaleAt={(y) => depthAt(layout, y)}
      layer={standingAt(nearest + (behindTree ? 0 : FORWARD[who] * layout.unit))}
      leftBehind={<Figure box={footedIn(size, size)} still />}
    >
      <Tappable
        box={footedIn(size, area)}
        label={t(who)}
        testID={HANDLES[who]}
        onDown={touch}
        onEnter={touch}
        onMove={who === 'bobi' ? strokeOn : undefined}
      >
        {(pressed) => <Figure box={footedIn(area, size)} pressed={pressed} />}
      </Tappable>
    </Traveller>
  );
}
