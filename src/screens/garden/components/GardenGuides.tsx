import { type ReactElement, useRef } from 'react';

import { Bobi } from '@/kit/guides/Bobi';
import { Ela } from '@/kit/guides/Ela';
import type { BobiPose } from '@/kit/guides/poses';
import { Squash } from '@/kit/guides/Squash';
import { useSpeaker } from '@/kit/guides/useSpeaker';
import { FADE_IN, type Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { useDirector } from '@/kit/sound/useDirector';
import type { Finger } from '@/kit/touch/router';
import { Tappable } from '@/kit/touch/Tappable';
import { atOrigin, centreOf, distance, type Point } from '@/utils/geometry';

import { BALL } from '../art/playthings';
import { chaseTo, landingSpot } from '../fetchRules';
import type { GardenLayout } from '../layout';
import { useGardenStrings } from '../strings';
import { cueFor } from '../talk';
import { type Fetch, PAUSE_MS } from '../useFetch';
import type { GuideTalk } from '../useGuideTalk';

/** A finger that has travelled this far on Bobi is stroking him. */
const STROKE_LENGTH = 60;
const FETCH_POSES: Record<Fetch['step'], BobiPose> = {
  watch: 'tilt',
  chase: 'run',
  sniff: 'sniff',
  carry: 'run',
};
/** Under reduce motion Bobi does not travel: he fades from one place and into the next. */
const LEAVE: Move = {
  frames: [{}, {}],
  calmFrames: [{ opacity: 1 }, { opacity: 1, at: 0.3 }, { opacity: 0 }],
  ms: PAUSE_MS,
};
const ARRIVE: Move = { frames: [{}, {}], calmFrames: FADE_IN.frames, ms: PAUSE_MS };
const FETCH_FADES: Record<Fetch['step'], Move> = { watch: LEAVE, chase: ARRIVE, sniff: LEAVE, carry: ARRIVE };

type GuideProps = { readonly layout: GardenLayout; readonly talk: GuideTalk; readonly fetch: Fetch | null };

export function GardenEla({ layout, talk, fetch }: GuideProps): ReactElement {
  const t = useGardenStrings();
  const { effect } = useDirector();
  const speaking = useSpeaker() === 'ela';
  const { cue } = talk;
  const ballAway = fetch && fetch.step !== 'carry' ? landingSpot(layout, fetch.flick) : undefined;
  const subject = cue?.toward ? centreOf(layout[cue.toward]) : ballAway;
  const facing = subject && subject.x < centreOf(layout.ela).x ? 'left' : 'right';
  // There is no one to pat while Bobi is away.
  const acted = fetch && cue?.ela === 'pat' ? undefined : cue?.ela;
  const pose = acted ?? (fetch?.step === 'chase' ? 'point' : speaking ? 'talk' : 'rest');
  return (
    <Tappable
      box={layout.ela}
      label={t('ela')}
      testID="guide-girl"
      onDown={() => {
        // Her line takes a moment to load, and this does not.
        effect('tap');
        talk.perform(cueFor('ela'));
      }}
    >
      {(pressed) => (
        <Squash pressed={pressed}>
          <Ela box={atOrigin(layout.ela)} pose={pose} facing={facing} />
        </Squash>
      )}
    </Tappable>
  );
}

export function GardenBobi({ layout, talk, fetch }: GuideProps): ReactElement {
  const t = useGardenStrings();
  const { effect } = useDirector();
  const speaking = useSpeaker() === 'bobi';
  const stroke = useRef<{ length: number; last?: Point }>({ length: 0 });

  function beginTouch(): void {
    stroke.current = { length: 0 };
    effect('tap');
  }

  // While he fetches he feels a touch, but is too busy to answer.
  function answer(occasion: 'bobi' | 'stroke'): void {
    if (!fetch) talk.perform(cueFor(occasion));
  }

  function strokeOn({ start, at }: Finger): void {
    const before = stroke.current.length;
    stroke.current = { length: before + distance(stroke.current.last ?? start, at), last: at };
    if (before < STROKE_LENGTH && stroke.current.length >= STROKE_LENGTH) answer('stroke');
  }

  const chase = fetch && chaseTo(layout, landingSpot(layout, fetch.flick));
  const away = fetch?.step === 'chase' || fetch?.step === 'sniff';
  const carrying = fetch?.step === 'carry';
  const facesLeft = chase !== null && (chase.facing === 'left') !== carrying;
  const pose = fetch ? FETCH_POSES[fetch.step] : (talk.cue?.bobi ?? (speaking ? 'wag' : 'sit'));

  return (
    <Moving box={layout.bobi} to={away ? chase?.by : {}} ms={chase?.ms ?? 0} easing="linear">
      <Tappable
        box={atOrigin(layout.bobi)}
        label={t('bobi')}
        testID="guide-dog"
        onDown={beginTouch}
        onMove={strokeOn}
        onTap={() => stroke.current.length < STROKE_LENGTH && answer('bobi')}
      >
        {(pressed) => (
          <Squash pressed={pressed}>
            <Moving move={fetch ? FETCH_FADES[fetch.step] : undefined}>
              <Bobi
                box={atOrigin(layout.bobi)}
                pose={pose}
                facing={facesLeft ? 'left' : 'right'}
                carrying={carrying ? BALL : undefined}
              />
            </Moving>
          </Squash>
        )}
      </Tappable>
    </Moving>
  );
}
