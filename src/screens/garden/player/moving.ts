import type { Speaker } from '@/kit/voice/line';
import { type Box, clamp, distance, inset, overlaps, type Point } from '@/utils/geometry';

import { freeSpotNear, isFree, touchBox } from '../standing';
import {
  carriedBy,
  type GardenState,
  GUIDES,
  type GuideState,
  homeOf,
  type Piece,
  pieceAtHome,
  PIECES,
  type PieceState,
  restingGarden,
  stillAt,
  type World,
} from './state';
import { facingOf, gripOf, pointOnTrip } from './whereabouts';

/** Points a millisecond, on the smallest phone. */
const SPEEDS = { walk: 0.1, run: 0.2 };
const LONGEST_WALK_MS = 2200;
/** Under reduce motion every journey is a fade of this length. */
export const FADE_ACROSS_MS = 500;
const PUT_AWAY_MS = 650;

export function otherGuide(who: Speaker): Speaker {
  return who === 'ela' ? 'bobi' : 'ela';
}

export function withPiece(state: GardenState, piece: Piece, change: Partial<PieceState>): GardenState {
  return { ...state, pieces: { ...state.pieces, [piece]: { ...state.pieces[piece], ...change } } };
}

/** What the guide carries goes with them. */
export function withGuide(
  state: GardenState,
  world: World,
  who: Speaker,
  change: Partial<GuideState>,
): GardenState {
  const next = { ...state, [who]: { ...state[who], ...change } };
  const piece = carriedBy(next, who);
  if (!piece) return next;
  const { trip, facing } = next[who];
  const [from, to] = [gripOf(next, world, who, trip.from), gripOf(next, world, who, trip.to)];
  return withPiece(next, piece, { trip: { ...trip, from, to }, facing, arc: false, tilt: 0 });
}

export function arrivalOf({ trip }: GuideState): number {
  return trip.since + trip.ms;
}

export function setOff(
  state: GardenState,
  world: World,
  who: Speaker,
  to: Point,
  gait: 'walk' | 'run',
): GardenState {
  const { layout, calm, now } = world;
  const from = calm ? state[who].trip.to : pointOnTrip(state[who].trip, now);
  const length = distance(from, to) / layout.unit;
  if (length === 0 && state[who].gait === null) return state;
  const ms = calm ? FADE_ACROSS_MS : Math.round(clamp(length / SPEEDS[gait], 200, LONGEST_WALK_MS));
  const facing = Math.abs(to.x - from.x) > 4 * layout.unit ? facingOf(to.x - from.x) : state[who].facing;
  // A shuffle of a few points needs no stride.
  const strides = length > 8 && !calm;
  const trip = { from, to, since: now, ms };
  return withGuide(state, world, who, {
    trip,
    gait: strides ? gait : null,
    pose: null,
    facing,
    facingOnArrival: facing,
  });
}

/** Moves this guide off a spot that is needed. */
export function makeWay(state: GardenState, world: World, who: Speaker, needed: Box): GardenState {
  const { layout } = world;
  const { to } = state[who].trip;
  if (!overlaps(inset(needed, 12 * layout.unit), touchBox(layout, who, to))) return state;
  const other = otherGuide(who);
  // Just behind the other, they would seem to stand on their head.
  const taken = [needed, inset(touchBox(layout, other, state[other].trip.to), 0, -20 * layout.unit)];
  const spot = freeSpotNear(layout, who, to, taken);
  return isFree(layout, who, spot, taken) ? setOff(state, world, who, spot, 'walk') : state;
}

export function sendPiece(
  state: GardenState,
  { calm, now }: World,
  piece: Piece,
  to: Point,
  flight: Pick<PieceState, 'place' | 'arc' | 'tilt'> & { readonly ms: number },
): GardenState {
  const { ms, ...look } = flight;
  const before = state.pieces[piece];
  const from = calm ? before.trip.to : pointOnTrip(before.trip, now);
  const facing = to.x === from.x ? before.facing : facingOf(to.x - from.x);
  const { [piece]: _ended, ...others } = state.stirring;
  return withPiece(look.arc ? { ...state, stirring: others } : state, piece, {
    ...look,
    facing,
    trip: { from, to, since: now, ms },
  });
}

export function putAway(state: GardenState, world: World, piece: Piece): GardenState {
  const { place } = state.pieces[piece];
  if (piece === 'crop' && state.picked) state = { ...state, picked: null };
  if (place === 'home') return state;
  if (place === 'gone' || piece === 'crop') return withPiece(state, piece, pieceAtHome(world.layout, piece));
  const flight = { place: 'home', ms: PUT_AWAY_MS, arc: piece !== 'bird', tilt: 0 } as const;
  return withPiece(sendPiece(state, world, piece, homeOf(world.layout, piece), flight), piece, {
    facing: 'right',
  });
}

/** Ends all poses and puts away every piece but one. What a finger is dragging stays with it. */
function clearUp(state: GardenState, world: World, kept: Piece | null): GardenState {
  for (const who of GUIDES) {
    const { pose, hat } = state[who];
    if (pose || hat === 'snow')
      state = withGuide(state, world, who, { pose: null, hat: hat === 'snow' ? null : hat });
  }
  for (const piece of PIECES) {
    if (piece !== kept && state.pieces[piece].place !== 'finger') state = putAway(state, world, piece);
  }
  // These come out of a toy, and cannot stay without it.
  const shown = state.shown.filter(({ overlay }) => overlay !== 'water' && overlay !== 'string');
  return shown.length < state.shown.length ? { ...state, shown } : state;
}

/** Stops the last scene where it stands, for a new one to begin. */
export function interrupt(state: GardenState, world: World): GardenState {
  for (const who of GUIDES) {
    if (state[who].gait === null) continue;
    const trip = stillAt(pointOnTrip(state[who].trip, world.now));
    state = withGuide(state, world, who, { trip, gait: null });
  }
  return clearUp(state, world, state.playing?.uses ?? state.chosen);
}

/** Ends a scene: both guides step clear of the doors, the toys and each other. */
export function settle(state: GardenState, world: World): GardenState {
  const { layout } = world;
  const cleared = clearUp(state, world, state.chosen);
  const ela = freeSpotNear(layout, 'ela', cleared.ela.trip.to);
  const bobi = freeSpotNear(layout, 'bobi', cleared.bobi.trip.to, [touchBox(layout, 'ela', ela)]);
  return setOff(setOff(cleared, world, 'ela', ela, 'walk'), world, 'bobi', bobi, 'walk');
}

/** Ends everything at once, for while another screen covers the Garden. The guides stay where they were. */
export function atRest(state: GardenState, world: World): GardenState {
  const settled = settle({ ...state, chosen: null }, world);
  const standing = <Guide extends GuideState>(guide: Guide): Guide => ({
    ...guide,
    gait: null,
    trip: stillAt(guide.trip.to),
  });
  return {
    ...restingGarden(world.layout, state.bed, state),
    ela: standing(settled.ela),
    bobi: standing(settled.bobi),
  };
}
