import type { Speaker } from '@/kit/voice/line';
import { distance } from '@/utils/geometry';

import { OVERLAY_MS } from '../art/overlays';
import { isRipe, resown, watered } from '../bed';
import { footOf } from '../layout';
import { MOTIONS } from '../motions';
import { freeSpotNear, pairSpotsNear, touchBox } from '../standing';
import {
  arrivalOf,
  interrupt,
  makeWay,
  otherGuide,
  putAway,
  sendPiece,
  setOff,
  settle,
  withGuide,
  withPiece,
} from './moving';
import { afterSaying, chooseLine } from './speech';
import { type Carried, type GardenState, GUIDES, homeOf, type Playing, type World } from './state';
import { bobi, ela, face, hold, near, sound, type Step, wait, walk } from './steps';
import {
  boxOf,
  facingOf,
  isPiece,
  pointOf,
  pointOnTrip,
  roomAround,
  sideOf,
  spotBeside,
} from './whereabouts';

export const RAIN_MS = 5500;
export const RAINBOW_MS = 9000;
const AWAKE_MS = 3200;
/** A drumming finger starts a motion afresh no sooner than this, so that nothing flickers. */
const RESTIR_MS = 600;
const MOST_OVERLAYS = 6;

type StepOf<Name> = Extract<Step, { do: Name }>;

function withPlaying(state: GardenState, change: Partial<Playing>): GardenState {
  return state.playing ? { ...state, playing: { ...state.playing, ...change } } : state;
}

function doNext(state: GardenState, ...steps: Step[]): GardenState {
  return withPlaying(state, { steps: [...steps, ...(state.playing?.steps ?? [])] });
}

function waitForGuides(state: GardenState, ...guides: Speaker[]): GardenState {
  return withPlaying(state, { nextAt: Math.max(...guides.map((who) => arrivalOf(state[who]))) });
}

function walkTo(state: GardenState, world: World, { who, to, run, meanwhile }: StepOf<'walk'>): GardenState {
  const beside = typeof to === 'string';
  const spot = beside ? spotBeside(state, world, who, to) : pointOf(state, world, to);
  const other = otherGuide(who);
  let next = setOff(state, world, who, spot, run ? 'run' : 'walk');
  if ((beside ? to : to.of) !== other) next = makeWay(next, world, other, touchBox(world.layout, who, spot));
  if (meanwhile) return next;
  return waitForGuides(beside ? doNext(next, face(who, to)) : next, who);
}

function stroll(state: GardenState, world: World): GardenState {
  const spots = pairSpotsNear(
    world.layout,
    state.lawnSpot,
    state.bobi.trip.to.x < state.ela.trip.to.x ? -1 : 1,
  );
  return GUIDES.reduce((next, who) => setOff(next, world, who, spots[who], 'walk'), state);
}

function pickUp(state: GardenState, world: World, who: Speaker, piece: Carried): GardenState {
  const { place, trip } = state.pieces[piece];
  if (place === who) return state;
  if (place === 'gone') state = putAway(state, world, piece);
  else if (place !== 'home') {
    // It may be in the air, or with the other guide: it comes down where it can be reached.
    const ground = freeSpotNear(world.layout, 'bobi', pointOnTrip(trip, world.now));
    const flight = { place: 'away', ms: 400, arc: false, tilt: 0 } as const;
    if (distance(ground, trip.to) > 0 || place !== 'away')
      state = sendPiece(state, world, piece, ground, flight);
  }
  const stoop = who === 'ela' ? ela('kneel') : bobi('sniff');
  const rise = who === 'ela' ? ela(null) : bobi(null);
  return doNext(
    state,
    walk(who, piece, { run: true }),
    stoop,
    wait(400),
    hold(who, piece),
    sound('pickUp'),
    rise,
  );
}

function send(state: GardenState, world: World, step: StepOf<'send'>): GardenState {
  const { piece, to, ms = 600, arc = false, tilt = 0 } = step;
  if (to === 'home') {
    return sendPiece(state, world, piece, homeOf(world.layout, piece), { place: 'home', ms, arc, tilt });
  }
  const sent = sendPiece(state, world, piece, pointOf(state, world, to), { place: 'away', ms, arc, tilt });
  // A tipped can points at what it waters.
  return tilt ? withPiece(sent, piece, { facing: facingOf(-sideOf(state, world, to.of)) }) : sent;
}

function stir(state: GardenState, { now }: World, { thing, motion }: StepOf<'stir'>): GardenState {
  const before = state.stirring[thing];
  if (before?.motion === motion && now - before.since < RESTIR_MS) return state;
  const until = now + Math.max(AWAKE_MS, MOTIONS[motion].ms);
  const stirred = { ...state, stirring: { ...state.stirring, [thing]: { motion, since: now, until } } };
  // A piece makes one move at a time, and would fly its old arc again once this one was over.
  return isPiece(state, thing) ? withPiece(stirred, thing, { arc: false }) : stirred;
}

function show(state: GardenState, world: World, { overlay, at }: StepOf<'show'>): GardenState {
  const point = pointOf(state, world, at);
  const until = world.now + OVERLAY_MS[overlay];
  const justShown = state.shown.some(
    (other) => other.overlay === overlay && until - other.until < RESTIR_MS && distance(other.at, point) < 24,
  );
  if (justShown) return state;
  const facing = facingOf(sideOf(state, world, at.of));
  const hand = pointOf(state, world, near('ela', 0.5, 40));
  const shown = [...state.shown, { key: state.shownCount, overlay, at: point, hand, facing, until }];
  return { ...state, shown: shown.slice(-MOST_OVERLAYS), shownCount: state.shownCount + 1 };
}

export function takeStep(state: GardenState, world: World, step: Step): GardenState {
  const { now } = world;
  switch (step.do) {
    case 'walk':
      return walkTo(state, world, step);
    case 'stroll':
      return stroll(state, world);
    case 'pose':
      return withGuide(state, world, step.who, { pose: step.pose, poseUntil: now + (step.ms ?? Infinity) });
    case 'face': {
      const across = footOf(boxOf(state, world, step.toward)).x - state[step.who].trip.to.x;
      if (across === 0) return state;
      const facing = facingOf(across);
      return withGuide(
        state,
        world,
        step.who,
        state[step.who].gait ? { facingOnArrival: facing } : { facing },
      );
    }
    case 'wear':
      return withGuide(state, world, step.who, { hat: step.hat });
    case 'pickUp':
      return pickUp(state, world, step.who, step.piece);
    case 'hold':
      return withGuide(withPiece(state, step.piece, { place: step.who }), world, step.who, {});
    case 'send':
      return send(state, world, step);
    case 'vanish':
      return withPiece(state, step.piece, { place: 'gone' });
    case 'stir':
      return stir(state, world, step);
    case 'makeRoom':
      return makeWay(state, world, step.who, roomAround(state, world, step.around));
    case 'show':
      return show(state, world, step);
    case 'sound':
      return { ...state, due: [...state.due, step.effect] };
    case 'say': {
      const line = chooseLine(state.talk, step.lines, step.needed, now);
      return line ? { ...state, talk: afterSaying(state.talk, line, now), due: [...state.due, line] } : state;
    }
    case 'wait':
      return withPlaying(state, { nextAt: now + step.ms, seeking: step.untilFound ?? false });
    case 'water':
      return { ...state, bed: watered(state.bed) };
    case 'pickCrop':
      return isRipe(state.bed) ? { ...state, picked: state.bed.crop } : state;
    case 'giveCrop':
      return state.picked && isRipe(state.bed) ? { ...state, bed: resown(state.bed) } : state;
    case 'shower':
      if (state.weather?.kind === 'rain') return state;
      return { ...state, weather: { kind: 'rain', until: now + RAIN_MS }, due: [...state.due, 'rain'] };
    case 'interrupt':
      return interrupt(state, world);
    case 'settle':
      return waitForGuides(settle(state, world), ...GUIDES);
  }
}

/** Ends whatever has had its time. The weather goes on through any touch, so a rainbow always follows the rain. */
function expire(state: GardenState, world: World): GardenState {
  const { now } = world;
  for (const who of GUIDES) {
    if (state[who].pose && state[who].poseUntil <= now)
      state = { ...state, [who]: { ...state[who], pose: null } };
    if (state[who].gait && arrivalOf(state[who]) <= now)
      state = { ...state, [who]: { ...state[who], gait: null, facing: state[who].facingOnArrival } };
  }
  if (state.shown.some(({ until }) => until <= now)) {
    state = { ...state, shown: state.shown.filter(({ until }) => until > now) };
  }
  const stirring = Object.entries(state.stirring).filter(([, { until }]) => until > now);
  state = { ...state, stirring: Object.fromEntries(stirring) };
  if (!state.weather || state.weather.until > now) return state;
  if (state.weather.kind === 'rainbow') return { ...state, weather: null };
  return { ...state, weather: { kind: 'rainbow', until: now + RAINBOW_MS }, due: [...state.due, 'twinkle'] };
}

/** Takes every step whose time has come. */
export function advance(before: GardenState, world: World): GardenState {
  let state = expire(before, world);
  while (state.playing && state.playing.nextAt <= world.now) {
    const [step, ...steps] = state.playing.steps;
    state = step
      ? takeStep(withPlaying(state, { steps, seeking: false }), world, step)
      : { ...state, playing: null };
  }
  return state;
}

/** When `advance` next has something to do, or `Infinity` when all is at rest. */
export function nextChangeAt(state: GardenState): number {
  return Math.min(
    state.playing?.nextAt ?? Infinity,
    state.weather?.until ?? Infinity,
    ...GUIDES.filter((who) => state[who].pose).map((who) => state[who].poseUntil),
    ...GUIDES.filter((who) => state[who].gait).map((who) => arrivalOf(state[who])),
    ...[...state.shown, ...Object.values(state.stirring)].map(({ until }) => until),
  );
}
