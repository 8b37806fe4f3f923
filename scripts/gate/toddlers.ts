import type { Stage } from '@/kit/screen/stageLayout';
import { createTouchRouter } from '@/kit/touch/router';
import { ANSWER, CARD } from '@/screens/parent-gate/measures';
import { openGate, type Spot, stepGate } from '@/services/gate/gate';
import { NO_LOCK, TRIES } from '@/services/gate/lock';
import { ANSWER_COUNT, askQuestion, type Question } from '@/services/gate/question';
import { atOrigin, type Box, boxAround, centreOf, distanceToBox, type Point } from '@/utils/geometry';
import { pick, type Random, wholeBetween } from '@/utils/random';

/** Habits that were made up for this simulation. They were not measured on children. */
export type Toddler = {
  /** The median pause between touches. Pauses are log-normal, so a few are far longer. */
  readonly pauseMs: number;
  /** The share of touches made with two to four fingers. */
  readonly slaps: number;
  /** The share of touches aimed at an answer; the others land anywhere. */
  readonly aims: number;
};

export const TODDLERS = {
  masher: { pauseMs: 300, slaps: 0.25, aims: 0 },
  'slow poker': { pauseMs: 1500, slaps: 0.1, aims: 0 },
  'slow aimer': { pauseMs: 2000, slaps: 0, aims: 1 },
} satisfies Record<string, Toddler>;

const PAUSE_SPREAD = 0.7;
const TOUCH_MS = 120;
const AIM_ERROR = 10;
const SLAP_SPREAD = 40;
/** A child who has got nowhere by now goes off to do something else. */
const PATIENCE_MS = 120_000;

type Layout = { readonly screen: Box; readonly card: Box; readonly answers: readonly Box[] };
type Touch = { readonly at: number; readonly points: readonly Point[] };

function layOut(stage: Stage): Layout {
  const centre = centreOf(stage.safe);
  const answers = Array.from({ length: ANSWER_COUNT }, (_, place) => {
    const x = centre.x + (place - (ANSWER_COUNT - 1) / 2) * (ANSWER.width + ANSWER.gap);
    return boxAround({ x, y: centre.y }, ANSWER.width, ANSWER.height);
  });
  return { screen: atOrigin(stage), card: boxAround(centre, CARD.width, CARD.height), answers };
}

function spotAt(point: Point, layout: Layout, question: Question): Spot {
  const covers = (box: Box): boolean => distanceToBox(point, box) === 0;
  return question.answers[layout.answers.findIndex(covers)] ?? (covers(layout.card) ? 'card' : 'outside');
}

function normal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function near({ x, y }: Point, spread: number, random: Random): Point {
  return { x: x + normal(random) * spread, y: y + normal(random) * spread };
}

function* touchesOf(toddler: Toddler, { screen, answers }: Layout, random: Random): Generator<Touch> {
  for (let at = 0; at < PATIENCE_MS; at += TOUCH_MS) {
    at += toddler.pauseMs * Math.exp(normal(random) * PAUSE_SPREAD);
    const first =
      random() < toddler.aims
        ? near(centreOf(pick(answers, random)), AIM_ERROR, random)
        : { x: random() * screen.width, y: random() * screen.height };
    const more = random() < toddler.slaps ? wholeBetween(1, 3, random) : 0;
    yield { at, points: [first, ...Array.from({ length: more }, () => near(first, SLAP_SPREAD, random))] };
  }
}

/** A visit begins with the hold already made, and ends when the gate opens, closes or locks. */
export type Visit = (toddler: Toddler, stage: Stage, random: Random) => boolean;

/** The app's own touch router, feeding the app's own gate. */
export const guardedVisit: Visit = (toddler, stage, random) => {
  const layout = layOut(stage);
  let time = 0;
  let gate = openGate({ lock: NO_LOCK, lastProduct: null }, 0, { wall: 0, steady: 0 }, random);
  const router = createTouchRouter(() => time);
  router.watch(({ phase, finger, fingersDown }) => {
    const event = { kind: phase, spot: spotAt(finger.at, layout, gate.question), fingersDown };
    gate = stepGate(gate, event, { wall: time, steady: time }, random);
  });
  for (const { at, points } of touchesOf(toddler, layout, random)) {
    time = at;
    points.forEach((point, id) => router.down(id, point));
    time += TOUCH_MS;
    points.forEach((point, id) => router.up(id, point));
    if (gate.outcome !== 'asking' || gate.lock.until) break;
  }
  return gate.outcome === 'passed';
};

/** For comparison: the same card and three tries, where any finger on an answer counts and nothing closes it. */
export const unguardedVisit: Visit = (toddler, stage, random) => {
  const layout = layOut(stage);
  let question = askQuestion(null, random);
  let failures = 0;
  for (const { points } of touchesOf(toddler, layout, random)) {
    const answer = points
      .map((point) => spotAt(point, layout, question))
      .find((spot) => typeof spot === 'number');
    if (answer === undefined) continue;
    if (answer === question.product) return true;
    if (++failures === TRIES) return false;
    question = askQuestion(question.product, random);
  }
  return false;
};

export function shareThatGetIn(visits: number, getsIn: () => boolean): number {
  return Array.from({ length: visits }, getsIn).filter(Boolean).length / visits;
}
