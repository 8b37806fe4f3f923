import { type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import type { Daylight } from '@/kit/calendar/calendar';
import { useToday } from '@/kit/calendar/useToday';
import { usePose } from '@/kit/guides/usePose';
import { CrossFade } from '@/kit/motion/CrossFade';
import { HOP } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { useMove } from '@/kit/motion/useMove';
import { useThrottle } from '@/kit/screen/throttle';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { type Visitor, VISITOR_LABELS } from '@/kit/visitors/names';
import { visitorArt, type VisitorMood } from '@/kit/visitors/visitorArt';
import type { Box } from '@/utils/geometry';

import { Waiting } from '../cinema/Waiting';
import { visitorLines } from '../garden/visitorLines';
import { layOutView, type Touchable } from './layout';
import { windowLines } from './lines';
import { drawSunOrMoon, drawView } from './viewArt';

/** Long enough for a line, so that quick taps do not start it again and again. */
const ANSWER_MS = 2200;
const CHANGE_MS = 200;

function Sky({ daylight, area, picture }: Touchable & { readonly daylight: Daylight }): ReactElement {
  const { speak, effect } = useDirector();
  const [move, play] = useMove();
  const sometimes = useThrottle(ANSWER_MS);
  function answer(): void {
    play(HOP);
    effect('twinkle');
    sometimes(() => speak(windowLines[daylight]));
  }
  return (
    <Tappable box={area} label={windowLines[daylight]} testID={`sky-${daylight}`} onDown={answer}>
      {() => (
        <Moving box={picture} move={move}>
          <Drawing art={drawSunOrMoon(daylight)} />
        </Moving>
      )}
    </Tappable>
  );
}

function Guest({ visitor, area, picture }: Touchable & { readonly visitor: Visitor }): ReactElement {
  const { speak, effect } = useDirector();
  const [move, play] = useMove();
  const [mood = 'resting', feel] = usePose<VisitorMood>();
  const sometimes = useThrottle(ANSWER_MS);
  function answer(): void {
    play(HOP);
    feel('pleased', ANSWER_MS);
    effect('hop');
    sometimes(() => speak(visitorLines[`${visitor}Name`]));
  }
  return (
    <Tappable box={area} label={VISITOR_LABELS[visitor]} testID={`visitor-${visitor}`} onDown={answer}>
      {() => (
        <Moving box={picture} move={move}>
          <CrossFade value={mood} ms={CHANGE_MS}>
            {(shown) => <Drawing art={visitorArt(visitor, shown)} testID={`mood-${shown}`} />}
          </CrossFade>
        </Moving>
      )}
    </Tappable>
  );
}

/** With no picture to show, the window looks out on today's sky and visitor. */
export function EmptyWindow(): ReactElement {
  const { season, daylight, visitor } = useToday();
  const view = useMemo(() => drawView(season, daylight), [season, daylight]);
  const draw = (box: Box): ReactElement => {
    const { sky, ground } = layOutView(box, drawSunOrMoon(daylight).box);
    return (
      <>
        <Drawing art={view} box={box} testID={`season-${season}`} />
        <Sky daylight={daylight} {...sky} />
        <Guest visitor={visitor} {...ground} />
      </>
    );
  };
  return <Waiting lines={[windowLines.empty, visitorLines[`${visitor}Name`]]}>{draw}</Waiting>;
}
