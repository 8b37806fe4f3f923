import type { Stage } from '@/kit/screen/stageLayout';
import { ANSWERS, KEY, KEYPAD } from '@/screens/parent-gate/measures';
import { type Gate, type GateEvent, NO_MEMORY, openGate, type Spot, stepGate } from '@/services/gate/gate';
import { HOLD_MS } from '@/services/gate/hold';
import { DIGITS, type Question } from '@/services/gate/question';
import { type Box, boxAround, centreOf, contains, type Point } from '@/utils/geometry';
import { type Random, shuffled, wholeBetween } from '@/utils/random';

/** The place of the key that a child's nth touch aims at. It wraps round where there are fewer keys. */
type Aim = (touch: number) => number;

/** Habits that were made up for this simulation. They were not measured on children. */
export type Toddler = {
  /** The median pause between touches. Pauses are log-normal, so a few are far longer. */
  readonly pauseMs: number;
  /** The share of touches made with two to four fingers. */
  readonly slaps: number;
  /** Chosen once for the day. Without it, touches land anywhere. */
  readonly aim?: (random: Random) => Aim;
};

/** Twenty places wrap evenly round four answers and round ten digits. */
function anyPlace(random: Random): number {
  return wholeBetween(0, 19, random);
}

function betweenTwoPlaces(random: Random): Aim {
  const places = shuffled([...DIGITS.keys()], random);
  return (touch) => places[touch % 2] ?? 0;
}

export const TODDLERS = {
  masher: { pauseMs: 300, slaps: 0.25 },
  'slow poker': { pauseMs: 1500, slaps: 0.1 },
  'any key': { pauseMs: 2000, slaps: 0, aim: (random) => () => anyPlace(random) },
  'one place': { pauseMs: 1500, slaps: 0, aim: () => () => 1 },
  'two places': { pauseMs: 2000, slaps: 0, aim: betweenTwoPlaces },
  'along the keys': { pauseMs: 2000, slaps: 0, aim: () => (touch) => touch },
} satisfies Record<string, Toddler>;

const PAUSE_SPREAD = 0.7;
const TOUCH_MS = 120;
const AIM_ERROR = 10;
const SLAP_SPREAD = 40;
const VISITS_A_DAY = 3;
const MORNING = new Date(2027, 2, 10, 9).getTime();

type Layout = { readonly card: Box; readonly keys: readonly Box[] };

/** The card at its real size, with the keys in its middle. */
function layOut({ safe }: Stage, { typed, keys }: Question): Layout {
  const { card, columns, gap } = typed ? KEYPAD : ANSWERS;
  const centre = centreOf(safe);
  const rows = keys.length / columns;
  const boxes = keys.map((_, place) => {
    const x = centre.x + ((place % columns) - (columns - 1) / 2) * (KEY.width + gap);
    const y = centre.y + (Math.floor(place / columns) - (rows - 1) / 2) * (KEY.height + gap);
    return boxAround({ x, y }, KEY.width, KEY.height);
  });
  return { card: boxAround(centre, card.width, card.height), keys: boxes };
}

function spotAt(point: Point, { card, keys }: Layout, question: Question): Spot {
  const covers = (box: Box): boolean => contains(box, point);
  return question.keys[keys.findIndex(covers)] ?? (covers(card) ? 'card' : 'outside');
}

function normal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function near({ x, y }: Point, spread: number, random: Random): Point {
  return { x: x + normal(random) * spread, y: y + normal(random) * spread };
}

export type Trial = { readonly toddler: Toddler; readonly stage: Stage; readonly alwaysType: boolean };

/**
 * One child's day at the app's own gate: whether each visit got in. The child never gives up, stays through every
 * lock, and holds the corner again as soon as the gate closes.
 */
function playDay({ toddler, stage, alwaysType }: Trial, random: Random): boolean[] {
  const aim = toddler.aim?.(random);
  let time = 0;
  let touch = 0;

  function step(gate: Gate, event: GateEvent): Gate {
    return stepGate(gate, event, { wall: MORNING + time, steady: time }, random);
  }

  function touchOnce(before: Gate): Gate {
    const layout = layOut(stage, before.question);
    const key = aim && layout.keys[aim(touch++) % layout.keys.length];
    const first = key
      ? near(centreOf(key), AIM_ERROR, random)
      : { x: random() * stage.width, y: random() * stage.height };
    const more = random() < toddler.slaps ? wholeBetween(1, 3, random) : 0;
    const spots = [first, ...Array.from({ length: more }, () => near(first, SLAP_SPREAD, random))].map(
      (point) => spotAt(point, layout, before.question),
    );
    time += toddler.pauseMs * Math.exp(normal(random) * PAUSE_SPREAD);
    const down = spots.reduce(
      (gate, spot, n) => step(gate, { kind: 'down', spot, fingersDown: n + 1 }),
      before,
    );
    time += TOUCH_MS;
    return spots.reduce((gate, spot, n) => step(gate, { kind: 'up', spot, fingersDown: more - n }), down);
  }

  const gotIn: boolean[] = [];
  let memory = NO_MEMORY;
  while (gotIn.length < VISITS_A_DAY && !gotIn.includes(true)) {
    time += HOLD_MS;
    let gate = openGate(
      { memory, alwaysType, fingersDown: 0 },
      { wall: MORNING + time, steady: time },
      random,
    );
    while (gate.outcome === 'asking') gate = touchOnce(gate);
    memory = gate.memory;
    gotIn.push(gate.outcome === 'passed');
  }
  return gotIn;
}

function shareOf(visits: readonly boolean[]): number {
  return visits.filter(Boolean).length / visits.length;
}

/** The shares of a day's first visits, and of its later ones, that get in. */
export function sharesThatGetIn(
  trial: Trial,
  days: number,
  random: Random,
): { first: number; later: number } {
  const played = Array.from({ length: days }, () => playDay(trial, random));
  return {
    first: shareOf(played.flatMap((visits) => visits.slice(0, 1))),
    later: shareOf(played.flatMap((visits) => visits.slice(1))),
  };
}
