import { TIMING } from '@/constants/timing';
import { placeDroppedOn } from '@/kit/touch/nearest';
import { distanceToBox, type Point } from '@/utils/geometry';

import { isRipe } from '../bed';
import { PROPS } from '../layout';
import { answerTo, carryingScene, type NamedScene, takingScene, touchScene } from '../scenes';
import { freeSpotNear } from '../standing';
import { putAway, withPiece } from './moving';
import { advance, takeStep } from './player';
import { CARRIED, type Carried, type GardenState, GUIDES, stillAt, type Subject, type World } from './state';
import { wait } from './steps';
import { boxOf, isGuide } from './whereabouts';

export type Input =
  | { readonly kind: 'touch'; readonly on: Subject; readonly at?: Point }
  /** A finger has landed on something that acts only as it lifts. */
  | { readonly kind: 'press'; readonly on: Carried | 'lawn'; readonly at?: Point }
  | { readonly kind: 'drag' | 'letGo'; readonly piece: Carried }
  | { readonly kind: 'drop'; readonly piece: Carried; readonly at: Point }
  | { readonly kind: 'scene'; readonly scene: NamedScene };

/** A second tap on a guide this soon is part of the first. */
const GUIDE_REPEAT_MS = 1000;

/** Less than in the games, or no open grass would be left to drop things on. */
const DROP_REACH = 24;
const DROP_TARGETS = [...GUIDES, ...PROPS.filter((prop) => !['sun', 'cloud', 'drawing'].includes(prop))];

function isCarried(subject: Subject): subject is Carried {
  return CARRIED.some((piece) => piece === subject);
}

function begin(
  state: GardenState,
  world: World,
  scene: NamedScene,
  subject: Subject | null,
  uses: Carried | null,
): GardenState {
  const brief = subject !== null && isGuide(subject) && !uses && !scene.game;
  return {
    ...state,
    playing: {
      name: scene.name,
      subject,
      uses,
      holdsUntil: brief ? world.now + GUIDE_REPEAT_MS : Infinity,
      steps: [wait(TIMING.reaction), { do: 'interrupt' }, ...scene.steps, { do: 'settle' }],
      nextAt: world.now,
      seeking: false,
    },
  };
}

function answer(state: GardenState, world: World, subject: Subject): GardenState {
  return answerTo(subject, world).reduce((next, step) => takeStep(next, world, step), state);
}

function carry(
  state: GardenState,
  world: World,
  piece: Carried,
  to: Subject,
  dragged: boolean,
): GardenState | undefined {
  const scene = carryingScene(piece, to, dragged, state, world);
  if (!scene) return undefined;
  // Nothing may come down on a door or a toy.
  const lawnSpot = to === 'lawn' ? freeSpotNear(world.layout, 'bobi', state.lawnSpot) : state.lawnSpot;
  return begin({ ...state, lawnSpot, chosen: scene.keepsPiece ? piece : null }, world, scene, to, piece);
}

function take(state: GardenState, world: World, piece: Carried, subject: Subject): GardenState {
  return begin({ ...state, chosen: piece }, world, takingScene(piece, state, world), subject, piece);
}

function touch(state: GardenState, world: World, on: Subject): GardenState {
  const { playing, chosen } = state;
  const inHand = isCarried(on) && on === chosen && state.pieces[on].place === 'ela';
  const subject = inHand ? 'ela' : on;
  // A child who taps on and on at one thing still sees its scene through.
  const ending = playing?.steps.length === 0;
  if (playing?.subject === subject && subject !== 'lawn' && world.now < playing.holdsUntil && !ending) {
    return playing.seeking ? { ...state, playing: { ...playing, nextAt: world.now } } : state;
  }
  if (subject === 'crop' || subject === 'bed') {
    const picks = isRipe(state.bed) && (subject === 'crop' || chosen === null || chosen === 'crop');
    if (picks) return take(state, world, 'crop', subject);
    // A crop that has been given is its owner's.
    if (subject === 'crop') return state;
  }
  if (isCarried(subject)) return take(state, world, subject, subject);
  const carrying = chosen && carry(state, world, chosen, subject, false);
  if (carrying) return carrying;
  const turn = state.turns[subject] ?? 0;
  const next = { ...state, chosen: null, turns: { ...state.turns, [subject]: turn + 1 } };
  return begin(next, world, touchScene(subject, turn, state, world), subject, null);
}

function drop(state: GardenState, world: World, piece: Carried, at: Point): GardenState {
  const boxes = DROP_TARGETS.map((subject) => boxOf(state, world, subject));
  const index = placeDroppedOn(at, boxes);
  const box = boxes[index];
  const target = (box && distanceToBox(at, box) <= DROP_REACH && DROP_TARGETS[index]) || 'lawn';
  const foot = { x: at.x, y: at.y + world.layout.ball.height / 2 };
  const dropped = withPiece({ ...state, lawnSpot: foot }, piece, {
    place: 'away',
    trip: stillAt(foot),
    arc: false,
  });
  const given = piece === 'crop' && !isRipe(state.bed);
  return (!given && carry(dropped, world, piece, target, true)) || letGo(dropped, world, piece);
}

function letGo(state: GardenState, world: World, piece: Carried): GardenState {
  return putAway({ ...state, chosen: state.chosen === piece ? null : state.chosen }, world, piece);
}

/** Whatever was being done with the piece ends as a finger takes it. */
function drag(state: GardenState, world: World, piece: Carried): GardenState {
  if (state.pieces[piece].place === 'finger') return state;
  const taken = withPiece({ ...state, chosen: null }, piece, { place: 'finger', tilt: 0 });
  return begin(taken, world, { name: 'watch', steps: [] }, null, null);
}

function react(state: GardenState, world: World, input: Input): GardenState {
  const aimed = 'on' in input && input.on === 'lawn' && input.at ? { ...state, lawnSpot: input.at } : state;
  switch (input.kind) {
    case 'press':
      return { ...answer(aimed, world, input.on), lawnSpot: state.lawnSpot };
    case 'touch':
      return touch(
        input.on === 'lawn' || isCarried(input.on) ? aimed : answer(aimed, world, input.on),
        world,
        input.on,
      );
    case 'drag':
      return drag(state, world, input.piece);
    case 'drop':
      return drop(state, world, input.piece, input.at);
    case 'letGo':
      return state.pieces[input.piece].place === 'finger' ? letGo(state, world, input.piece) : state;
    case 'scene':
      return begin({ ...state, chosen: null }, world, input.scene, null, null);
  }
}

/** The Garden just after a touch. A new touch always wins over the scene that was playing. */
export function respond(state: GardenState, world: World, input: Input): GardenState {
  return advance(react(advance(state, world), world, input), world);
}
