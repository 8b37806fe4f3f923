import type { Toy } from '../layout';
import type { SeasonToy } from '../player/state';
import {
  bobi,
  ela,
  face,
  makeRoom,
  near,
  pickUp,
  type Scene,
  send,
  show,
  sound,
  type Step,
  stir,
  wait,
  walk,
  type Where,
} from '../player/steps';
import { isGuide } from '../player/whereabouts';
import type { Target } from './toyScenes';

export type Receiver = Target | 'visitor' | 'doll';

/** How a toy gets to its receiver: in Ela's hand after two taps, or from the finger that dropped it there. */
type Delivery = (to: Receiver, dragged: boolean) => Scene;

const LANDINGS: Record<Receiver, Where> = {
  ela: near('ela', 0.9),
  bobi: near('bobi', 0.88),
  bed: near('bed', 0.25, 16),
  puddle: near('puddle', 0.2),
  snail: near('snail', 0, 42),
  bird: near('bird', 0, 30),
  visitor: near('visitor', 0, 44),
  doll: near('doll', 0, 40),
  lawn: near('lawn'),
};

const KITE_SPOTS: Record<Receiver, Where> = {
  ela: near('ela', 1.1, 50),
  bobi: near('bobi', 1.3),
  bed: near('bed', 0.8, 54),
  puddle: near('puddle', 0.35),
  snail: near('snail', 0.6),
  bird: near('bird', 0, 50),
  visitor: near('visitor', 0.4, 58),
  doll: near('doll', 0.4, 58),
  lawn: near('lawn', 1.5),
};

function glide(toy: Toy, to: Where, tilt?: number): Step[] {
  return [send(toy, to, { ms: 250, tilt }), wait(250)];
}

/** The guides step out of the way and watch. */
function onlookers(to: Receiver): Step[] {
  if (isGuide(to)) return [];
  return [
    makeRoom('ela', to),
    makeRoom('bobi', to),
    face('ela', to),
    face('bobi', to),
    ela('point', 2400),
    bobi('wag', 2400),
  ];
}

function thrown(toy: Toy): Delivery {
  return (to, dragged) => {
    if (dragged) return [...onlookers(to), ...glide(toy, LANDINGS[to])];
    return [
      pickUp('ela', toy),
      face('ela', to),
      ela('throw', 800),
      wait(300),
      sound('kick'),
      send(toy, LANDINGS[to], { ms: 800, arc: true }),
      wait(500),
      ...onlookers(to),
      wait(300),
    ];
  };
}

const BIRD_COMES_DOWN = [
  face('ela', 'sun'),
  send('bird', near('ela', 0, 56), { ms: 900 }),
  makeRoom('bobi', 'bird'),
  wait(900),
];

/** Ela takes the toy there and works it with her hands. She cannot reach the birdhouse, so the bird comes to her. */
function byHand(toy: Toy, to: Receiver, pose: 'pour' | 'blow'): Step[] {
  const approaches: Partial<Record<Receiver, Step[]>> = {
    ela: [],
    bobi: [walk('ela', 'bobi'), face('bobi', 'ela')],
    bird: BIRD_COMES_DOWN,
  };
  return [pickUp('ela', toy), ...(approaches[to] ?? [walk('ela', to)]), ela(pose, 2200), wait(250)];
}

function heldOver(toy: Toy, to: Receiver, tilt: number): [Step[], Where] {
  const up = to === 'ela' ? 0.88 : to === 'bird' ? 0.3 : 0.7;
  return [[...onlookers(to), ...glide(toy, near(to, up + 0.08, 38), tilt)], near(to, up)];
}

const poured: Delivery = (to, dragged) => {
  // She cannot pour over her own head, so there the can tips by itself.
  const [steps, at] =
    dragged || to === 'ela' ? heldOver('can', to, 35) : [byHand('can', to, 'pour'), near('ela', 0.05, 58)];
  return [
    ...(!dragged && to === 'ela' ? [pickUp('ela', 'can')] : []),
    ...steps,
    sound('pour'),
    show('water', at),
  ];
};

const blown: Delivery = (to, dragged) => {
  const [steps, at] = dragged ? heldOver('toy', to, 10) : [byHand('toy', to, 'blow'), near('ela', 0.3, 62)];
  return [...steps, sound('bubbles'), show('bubbles', at)];
};

/** The rake stays on the ground, whoever it is brought to. */
const raked: Delivery = (to, dragged) => {
  const ground = to === 'bird' ? near('ela', 0, 100) : near(to, 0, 56);
  const alone = [
    ...glide('toy', ground, 10),
    stir('toy', 'shake'),
    ...(to === 'bird' ? BIRD_COMES_DOWN : onlookers(to)),
  ];
  return [...(dragged ? alone : byHand('toy', to, 'pour')), sound('rake'), show('leaves', near(to, 0.15))];
};

const flown: Delivery = (to, dragged) => {
  return [
    ...(dragged ? [] : [pickUp('ela', 'toy')]),
    sound('wind'),
    send('toy', KITE_SPOTS[to], { ms: 900 }),
    ...onlookers(to),
    wait(900),
    face('ela', 'toy'),
    ela('point'),
    // It lifts the snail too far for a string to follow.
    ...(to === 'snail' ? [] : [show('string', near('toy', 0.55))]),
  ];
};

export const DELIVERIES: Record<'ball' | 'can' | SeasonToy, Delivery> = {
  ball: thrown('ball'),
  can: poured,
  kite: flown,
  bubbles: blown,
  rake: raked,
  snowball: thrown('toy'),
};
