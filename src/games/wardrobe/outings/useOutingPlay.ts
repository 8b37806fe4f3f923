import { useRef } from 'react';

import { distance, type Point, useDirector, useLater, useLiveState, usePose, useReduceMotion } from '@/kit';

import type { Item } from '../items';
import { type Reaction, REACTION_MS, REACTIONS } from '../reactions';
import { FLOURISH_MS, splash } from './flourishes';
import { type Gait, GAITS } from './gaits';
import { type Arrangement, farEndOfPath, nearestOnPath, spotFor } from './layout';
import { type Flourish, type Outing, type Step, stepOf } from './outing';

const LONGEST_WALK_MS = 1500;
const CALM_WALK_MS = 400;
/** A step is left to be seen for this long before its toy takes another tap. */
const SHORTEST_STEP_MS = 700;
const GUIDES_ANSWER_MS = 2200;

export type ToyIndex = 0 | 1;

/** Kept apart from any layout, so that the doll stays by its toy when the screen is turned. */
type Whereabouts = { readonly toy: ToyIndex; readonly step: Step } | { readonly near?: Point };

type Taken<What> = What & { readonly take: number };

export type OutingPlay = {
  readonly steps: readonly [Step, Step];
  readonly spot: Point;
  readonly asleep: boolean;
  readonly walk: Taken<{ readonly ms: number; readonly gait: Gait }> | undefined;
  readonly act: Taken<Reaction> | undefined;
  readonly flourish: Taken<Flourish & { readonly foot: Point }> | undefined;
  /** The step that the guides are answering. */
  readonly answered: Step | undefined;
  readonly tapToy: (toy: ToyIndex) => void;
  readonly tapGround: (at: Point) => void;
  readonly tapDoll: () => void;
};

/** The doll goes to whatever is tapped, in the way that its shoes allow, and then plays with it. */
export function useOutingPlay(outing: Outing, arrangement: Arrangement, shoes: Item<'shoes'>): OutingPlay {
  const director = useDirector();
  const calm = useReduceMotion();
  const [turns, setTurns, readTurns] = useLiveState<readonly [number, number]>(() => [0, 0]);
  const [where, setWhere, readWhere] = useLiveState<Whereabouts>(() => ({}));
  const [walk, showWalk] = usePose<OutingPlay['walk']>();
  const [act, showAct] = usePose<OutingPlay['act']>();
  const [flourish, showFlourish] = usePose<OutingPlay['flourish']>();
  const [answered, answer] = usePose<Step>();
  const shoesNamed = useRef(false);
  const busy = useRef<{ toy?: ToyIndex; until: number; takes: number }>({ until: 0, takes: 0 });
  const next = useLater();
  const gait = GAITS[shoes];
  const inBoots = gait.name === 'stomp';

  const spotOf = (place: Whereabouts): Point =>
    'toy' in place
      ? spotFor(place.step, arrangement.toys[place.toy])
      : nearestOnPath(arrangement, place.near ?? arrangement.doll);
  const stepsAt = ([first, second]: readonly [number, number]): [Step, Step] => [
    stepOf(outing.toys[0], first),
    stepOf(outing.toys[1], second),
  ];
  const sleepingIn = (): ToyIndex | undefined =>
    ([0, 1] as const).find((toy) => stepsAt(readTurns())[toy].act === 'sleep');

  function turn(toy: ToyIndex, to: number): void {
    const [first, second] = readTurns();
    setTurns(toy === 0 ? [to, second] : [first, to]);
  }

  function show(shown: Flourish | undefined, foot: Point): void {
    if (shown) showFlourish({ ...shown, foot, take: busy.current.takes++ }, FLOURISH_MS);
  }

  function advance(toy: ToyIndex, step: Step, toTurn: number): void {
    const { line, flourish: shown } = (inBoots && step.inBoots) || step;
    turn(toy, toTurn);
    show(shown, arrangement.toys[toy]);
    answer(step, GUIDES_ANSWER_MS);
    director.effect(step.effect);
    director.speak(line);
  }

  /** Gives how long the walk takes. A toy that the doll was part of goes back to its first step. */
  function walkTo(place: Whereabouts): number {
    const far = distance(spotOf(readWhere()), spotOf(place));
    setWhere(place);
    if (far < 1) return 0;
    for (const toy of [0, 1] as const) if (stepsAt(readTurns())[toy].cover) turn(toy, 0);
    const ms = calm ? CALM_WALK_MS : Math.min((far / gait.speed) * 1000, LONGEST_WALK_MS);
    showWalk({ ms, gait, take: busy.current.takes++ }, ms);
    director.effect(
      inBoots && outing.weather ? ({ rain: 'splash', snow: 'snow' } as const)[outing.weather] : gait.effect,
    );
    return ms;
  }

  function tapToy(toy: ToyIndex): void {
    const now = performance.now();
    if (busy.current.toy === toy && now < busy.current.until) return;
    director.effect('tap');
    const toTurn = readTurns()[toy] + 1;
    const step = stepOf(outing.toys[toy], toTurn);
    const bed = sleepingIn();
    const reaction: Reaction = REACTIONS[step.act];
    // The other toy works by itself, so as not to wake the doll.
    const alone = bed !== undefined && bed !== toy;
    const [walkMs, actMs] = alone ? [0, 0] : [walkTo({ toy, step }), reaction.effectAfterMs ?? 0];
    Object.assign(busy.current, { toy, until: now + walkMs + actMs + SHORTEST_STEP_MS });
    next.after(walkMs, () => {
      if (!alone) showAct({ ...reaction, take: busy.current.takes++ }, REACTION_MS);
      next.after(actMs, () => advance(toy, step, toTurn));
    });
  }

  function stroll(to: Point, remark: boolean): void {
    const bed = sleepingIn();
    if (bed !== undefined) return tapToy(bed);
    busy.current.toy = undefined;
    const ms = walkTo({ near: to });
    if (remark) director.speak(gait.line);
    next.after(ms, () => {
      if (ms === 0) showAct({ ...REACTIONS.wave, take: busy.current.takes++ }, REACTION_MS);
      if (inBoots && outing.weather === 'rain') show(splash(0.7), nearestOnPath(arrangement, to));
    });
    shoesNamed.current = true;
  }

  return {
    steps: stepsAt(turns),
    spot: spotOf(where),
    asleep: stepsAt(turns).some((step) => step.act === 'sleep'),
    walk,
    act,
    flourish,
    answered,
    tapToy,
    tapGround: (at) => stroll(at, !shoesNamed.current),
    tapDoll: () => stroll(farEndOfPath(arrangement, spotOf(readWhere())), true),
  };
}
