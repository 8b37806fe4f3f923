import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import {
  atOrigin,
  type Box,
  centreOf,
  Companions,
  CrossFade,
  Drawing,
  type Move,
  Moving,
  Tappable,
  TIMING,
  useDirector,
  useIdle,
  usePose,
  useStage,
} from '@/kit';

import { scarfFor } from '../art/dyes';
import { WEATHER_REPEAT, weatherOver } from '../art/scenery';
import { at } from '../art/shapes';
import type { DollId, Outfit } from '../outfit';
import { type OutingId, outingOf } from '../outings';
import { guideBoxes, layOutOuting, type OutingLayout, TOY_BOUNDS, toyCanvas } from '../outings/layout';
import { useOutingPlay } from '../outings/useOutingPlay';
import { useStrings } from '../strings';
import type { GuideHats } from '../useGuideHats';
import { OutingDoll } from './OutingDoll';
import { OutingToy } from './OutingToy';

export const OPENING_MS = 480;
const BECKONING_MS = 3300;
const CHANGE_MS = 420;
const FALL_MS = { rain: 1900, snow: 6000 } as const;
const ARRIVING: Move = {
  frames: [{ opacity: 0 }, { opacity: 0, at: 0.55 }, { opacity: 1 }],
  ms: OPENING_MS * 1.5,
};

function Weather({
  kind,
  layout,
}: {
  readonly kind: 'rain' | 'snow';
  readonly layout: OutingLayout;
}): ReactElement {
  const drawn = useMemo(() => {
    const height = (Math.ceil(layout.view.height / WEATHER_REPEAT) + 1) * WEATHER_REPEAT;
    const area = { ...layout.view, height };
    return { box: area, markup: weatherOver(area, kind) };
  }, [kind, layout]);
  const move: Move = {
    frames: [{ y: -WEATHER_REPEAT }, { y: 0 }],
    ms: FALL_MS[kind],
    easing: 'linear',
    loop: true,
  };
  return (
    <Moving box={layout.place(drawn.box)} unit={layout.scale} move={move} testID={`weather-${kind}`}>
      <Drawing art={drawn} />
    </Moving>
  );
}

type OutingSceneProps = {
  readonly id: OutingId;
  readonly doll: DollId;
  readonly outfit: Outfit;
  readonly hats: GuideHats;
  /** The mirror, which it opens out of. */
  readonly from: Box;
};

export function OutingScene({ id, doll, outfit, hats, from }: OutingSceneProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const director = useDirector();
  const outing = useMemo(() => outingOf(id), [id]);
  const layout = useMemo(() => layOutOuting(stage), [stage]);
  const play = useOutingPlay(outing, layout, outfit.shoes.item);
  const { steps, flourish, answered, asleep } = play;

  useEffect(() => {
    director.speak(outing.welcome);
    director.warm(outing.toys.flatMap((toy) => toy.steps.map(({ effect }) => effect)));
  }, [director, outing]);

  const [beckoning, beckon] = usePose<true>();
  // The welcome may no longer be true once a toy has changed the scene, as when the rain has stopped.
  const needsReminder = useRef(true);
  useIdle(TIMING.idleReminder, () => {
    if (!needsReminder.current) return;
    needsReminder.current = false;
    beckon(true, BECKONING_MS);
    director.speak(outing.welcome);
  });

  const backdrop = useMemo(
    () => ({
      box: layout.view,
      markup: outing.backdrop + at(layout.overhead.x, layout.overhead.y, outing.overhead),
    }),
    [layout, outing],
  );
  const opening: Move = {
    frames: [
      {
        x: centreOf(from).x - stage.width / 2,
        y: centreOf(from).y - stage.height / 2,
        scaleX: from.width / stage.width,
        scaleY: from.height / stage.height,
        opacity: 0.4,
      },
      { opacity: 1 },
    ],
    ms: OPENING_MS,
    easing: 'ease-out',
  };
  const scenery = steps.map((step) => step.scenery ?? '').join('');

  return (
    <>
      <Moving move={opening} testID={`outing-${id}`}>
        <Drawing art={backdrop} fit="stretch" />
      </Moving>
      <Moving move={ARRIVING}>
        <CrossFade value={scenery} ms={CHANGE_MS * 2}>
          {(markup) => (markup ? <Drawing art={{ box: layout.view, markup }} fit="stretch" /> : null)}
        </CrossFade>
        <Tappable
          box={atOrigin(stage)}
          label={t('ground')}
          testID="outing-ground"
          // Hands a stroke on to the toys that it crosses.
          onEnter={() => undefined}
          onEnd={(finger, ending) => ending === 'tap' && play.tapGround(layout.inScene(finger.at))}
        >
          {() => null}
        </Tappable>
        {([1, 0] as const).map((index) => (
          <OutingToy
            key={index}
            layout={layout}
            toy={outing.toys[index]}
            foot={layout.toys[index]}
            look={steps[index].look}
            beckoning={beckoning === true}
            onTouch={() => {
              needsReminder.current = false;
              play.tapToy(index);
            }}
          />
        ))}
        <OutingDoll layout={layout} doll={doll} outfit={outfit} play={play} />
        <Companions
          box={layout.view}
          apart={guideBoxes(layout, outing.toys[0].seatsBobi ? layout.toys[0] : undefined)}
          scarf={scarfFor(outfit.clothes.colour)}
          ela={answered?.ela}
          bobi={asleep ? 'sleep' : answered?.bobi}
          elaExtras={{ hat: hats.ela, outfit: outing.elaWears }}
          bobiExtras={{ hat: hats.bobi }}
        />
        <CrossFade value={steps[0].cover} ms={CHANGE_MS / 2}>
          {(cover) =>
            cover && (
              <Drawing art={{ box: TOY_BOUNDS, markup: cover }} box={toyCanvas(layout, layout.toys[0])} />
            )
          }
        </CrossFade>
        {outing.weather && !steps.some((step) => step.stopsWeather) && (
          <Weather kind={outing.weather} layout={layout} />
        )}
        {flourish && (
          <Moving
            key={flourish.take}
            box={toyCanvas(layout, flourish.foot)}
            unit={layout.scale}
            pivot={{ x: -TOY_BOUNDS.x * layout.scale, y: -TOY_BOUNDS.y * layout.scale }}
            move={flourish.move}
          >
            <Drawing art={{ box: TOY_BOUNDS, markup: flourish.markup }} />
          </Moving>
        )}
      </Moving>
    </>
  );
}
