import type { Prop } from '../layout';
import { type Carried, type GardenState, namesOf, type Subject, type World } from '../player/state';
import { near, pickUp, say, type Scene, show, sound, stir, wait } from '../player/steps';
import { toyLines } from '../toyLines';
import { givingScene, PICKING } from './cropScenes';
import { DELIVERIES, type Receiver } from './deliveries';
import { BOBI_SCENES, ELA_SCENES, GAMES, stroll } from './guideScenes';
import {
  bedScenes,
  BIRD_SCENES,
  DOLL_SCENES,
  DRAWING_SCENES,
  MOON_SCENES,
  PUDDLE_SCENES,
  SHOWER,
  SNAIL_SCENES,
  SUN_SCENES,
} from './propScenes';
import { SEASON_SCENES, snowballBursts } from './seasonScenes';
import { BALL_SCENES, canScenes, TARGETS } from './toyScenes';
import { MANNERS, visitorAnswer, visitorScenes } from './visitorScenes';

export type NamedScene = {
  readonly name: string;
  readonly steps: Scene;
  readonly game?: boolean;
  /** Ela still has what she was carrying when it ends. */
  readonly keepsPiece?: boolean;
};

/** What a thing does by itself, the moment that it is touched. None of these steps may wait. */
export function answerTo(subject: Subject, { visitor, daylight }: World): Scene {
  switch (subject) {
    case 'ela':
    case 'bobi':
      return [sound('tap')];
    case 'lawn':
      return [sound('tap'), show('touchRing', near('lawn'))];
    case 'ball':
      return [sound('bounce'), stir('ball', 'hop')];
    case 'can':
    case 'toy':
    case 'crop':
      return [sound('pickUp'), stir(subject, 'hop')];
    case 'bed':
      return [sound('bloom'), stir('bed', 'grow')];
    case 'puddle':
      return [sound('ripple'), show('ripples', near('puddle', 0.35))];
    case 'snail':
      return [sound('peep'), stir('snail', 'sway')];
    case 'bird':
      return [sound('bird'), stir('bird', 'hop')];
    case 'visitor':
      return [sound(MANNERS[visitor].sound), stir('visitor', 'bob')];
    case 'doll':
    case 'drawing':
      return [sound(subject === 'doll' ? 'cloth' : 'page'), stir(subject, 'sway')];
    case 'sun':
      return [sound(daylight === 'night' ? 'lull' : 'twinkle'), stir('sun', 'bob')];
    case 'cloud':
      return [{ do: 'shower' }, stir('cloud', 'sway')];
  }
}

/** Each touch on a subject plays the next of its scenes, and then the first again. */
export function touchScene(
  subject: Exclude<Subject, Carried>,
  turn: number,
  { bed }: GardenState,
  world: World,
): NamedScene {
  const choices: Record<Prop | 'ela' | 'bobi' | 'lawn', Record<string, Scene>> = {
    ela: ELA_SCENES,
    bobi: BOBI_SCENES,
    lawn: { stroll: stroll(world) },
    bed: bedScenes(bed.waterings),
    puddle: PUDDLE_SCENES,
    snail: SNAIL_SCENES,
    bird: BIRD_SCENES,
    visitor: visitorScenes(world.visitor),
    doll: DOLL_SCENES,
    drawing: DRAWING_SCENES,
    sun: world.daylight === 'night' ? MOON_SCENES : SUN_SCENES,
    cloud: { shower: SHOWER },
  };
  const scenes = Object.entries(choices[subject]);
  const [name, steps] = scenes[turn % scenes.length] as [string, Scene];
  return { name, steps, game: name in GAMES };
}

function fetching(piece: Carried, state: GardenState): Scene {
  return piece === 'crop' && !state.picked ? PICKING : [pickUp('ela', piece)];
}

export function takingScene(piece: Carried, state: GardenState, world: World): NamedScene {
  const name = namesOf(state, world.season)[piece];
  return { name: `take-${name}`, steps: [...fetching(piece, state), say(toyLines[`${name}Taken`])] };
}

/** What happens when this is carried there, or `undefined` where it cannot be. */
export function carryingScene(
  piece: Carried,
  to: Subject,
  dragged: boolean,
  state: GardenState,
  world: World,
): NamedScene | undefined {
  const name = `${namesOf(state, world.season)[piece]}-${to}`;
  if (piece === 'crop') {
    const fetch = dragged ? [] : fetching(piece, state);
    if (to === 'lawn' && !dragged)
      return { name: 'stroll', steps: [...fetch, ...stroll(world)], keepsPiece: true };
    const giving = givingScene(state.bed.crop, to, dragged);
    return giving && { name, steps: [...fetch, ...giving] };
  }
  const toy = namesOf(state, world.season)[piece];
  const delivered = (receiver: Receiver, ...steps: Scene): NamedScene => ({
    name,
    steps: [...DELIVERIES[toy](receiver, dragged), ...steps],
  });
  const landing = toy === 'snowball' ? snowballBursts() : [];
  if (to === 'visitor') return delivered(to, ...landing, ...visitorAnswer(world.visitor, piece));
  if (to === 'doll')
    return delivered(to, ...landing, stir('doll', 'dance'), say(toyLines.toyDoll), wait(2400));
  const target = TARGETS.find((one) => one === to);
  const scenes = toy === 'ball' ? BALL_SCENES : toy === 'can' ? canScenes(state.bed) : SEASON_SCENES[toy];
  return target && delivered(target, ...scenes[target]);
}
