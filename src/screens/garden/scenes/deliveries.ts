import type { Toy } from '../layout';
import type { SeasonToy } from '../player/state';
import {
  ela,
  face,
  near,
  pickUp,
  type Scene,
  send,
  show,
  sound,
  type Step,
  wait,
  walk,
  type Where,
} from '../player/steps';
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

function glide(toy: Toy, to: Where, tilt?: number): Step[] {
  return [send(toy, to, { ms: 250, tilt }), wait(250)];
}

function thrown(toy: Toy): Delivery {
  return (to, dragged) => {
    if (dragged) return [face('ela', toy), ...glide(toy, LANDINGS[to])];
    return [
      pickUp('ela', toy),
      face('ela', to),
      ela('throw'),
      wait(300),
      sound('kick'),
      send(toy, LANDINGS[to], { ms: 800, arc: true }),
      wait(500),
      ela(null),
      wait(300),
    ];
  };
}

/** For a toy that Ela works with her hands. The bird flies down to her, since she cannot reach its house. */
function handled(toy: Toy, pose: 'pour' | 'blow', tilt: number, work: (at: Where) => Step[]): Delivery {
  return (to, dragged) => {
    const high = to === 'bird' ? 0.3 : 0.7;
    if (dragged) return [...glide(toy, near(to, high + 0.1, 36), tilt), ...work(near(to, high))];
    if (to === 'ela') {
      return [pickUp('ela', toy), ...glide(toy, near(to, 0.88, 40), tilt), ...work(near(to, 0.85, 4))];
    }
    const meet =
      to === 'bird'
        ? [face('ela', 'sun'), send('bird', near('ela', 0, 56), { ms: 900 }), wait(900)]
        : [walk('ela', to), ...(to === 'bobi' ? [face('bobi', 'ela')] : [])];
    return [pickUp('ela', toy), ...meet, ela(pose, 2200), wait(250), ...work(near('ela', 0.05, 58))];
  };
}

const flown: Delivery = (to, dragged) => {
  const heights: Partial<Record<Receiver, number>> = {
    ela: 1.1,
    bobi: 1.3,
    puddle: 0.35,
    bird: 0,
    lawn: 1.5,
  };
  const overhead = near(to, heights[to] ?? 0.8, to === 'bird' || to === 'ela' ? 50 : 0);
  return [
    ...(dragged ? [] : [pickUp('ela', 'toy')]),
    sound('wind'),
    send('toy', overhead, { ms: 900 }),
    wait(900),
    face('ela', 'toy'),
    ela('point'),
    show('string', near('toy', 0.5)),
  ];
};

export const DELIVERIES: Record<'ball' | 'can' | SeasonToy, Delivery> = {
  ball: thrown('ball'),
  can: handled('can', 'pour', 35, (at) => [sound('pour'), show('water', at)]),
  kite: flown,
  bubbles: handled('toy', 'blow', 10, (at) => [
    sound('bubbles'),
    show('bubbles', { ...at, up: at.up + 0.2 }),
  ]),
  rake: handled('toy', 'pour', 20, (at) => [sound('rake'), show('leaves', at)]),
  snowball: thrown('toy'),
};
