import type { Crop } from '../bed';
import { lines } from '../lines';
import type { Subject } from '../player/state';
import {
  bobi,
  ela,
  face,
  hold,
  makeRoom,
  near,
  say,
  type Scene,
  send,
  show,
  sound,
  type Step,
  stir,
  vanish,
  wait,
  walk,
  wear,
} from '../player/steps';
import { toyLines } from '../toyLines';

export const PICKING: Scene = [
  walk('ela', 'bed', { run: true }),
  ela('kneel'),
  wait(400),
  { do: 'pickCrop' },
  hold('ela', 'crop'),
  sound('pop'),
  show('soil', near('bed', 0.4)),
  ela(null),
];

const GIVEN: Step = { do: 'giveCrop' };

function forEla(crop: Crop): Scene {
  if (crop === 'flower') {
    return [
      GIVEN,
      vanish('crop'),
      wear('ela', 'flower'),
      sound('twinkle'),
      ela('clap'),
      say(toyLines.flowerEla, lines.flowerPink),
      wait(2400),
    ];
  }
  return [
    GIVEN,
    hold('ela', 'crop'),
    ela('eat'),
    sound('munch'),
    wait(1600),
    vanish('crop'),
    ela('clap'),
    say(toyLines[`${crop}Ela`]),
    wait(1800),
  ];
}

function forBobi(crop: Crop): Scene {
  const thanks = [
    bobi('wag'),
    show('hearts', near('bobi', 1)),
    say(crop === 'flower' ? lines.flowerSmell : toyLines.cropBobi),
    wait(2200),
  ];
  if (crop === 'flower') return [GIVEN, vanish('crop'), wear('bobi', 'flower'), sound('twinkle'), ...thanks];
  return [GIVEN, hold('bobi', 'crop'), sound('munch'), bobi('pant'), wait(1400), vanish('crop'), ...thanks];
}

const OFFERS = {
  snail: toyLines.cropSnail,
  bird: toyLines.cropBird,
  doll: toyLines.cropDoll,
  visitor: toyLines.cropVisitor,
};

function forFriend(friend: keyof typeof OFFERS, crop: Crop): Scene {
  return [
    send('crop', near(friend, 0, 30), { ms: 400 }),
    GIVEN,
    say(OFFERS[friend]),
    wait(700),
    stir(friend, 'dance'),
    sound(crop === 'flower' || friend === 'doll' ? 'twinkle' : 'munch'),
    show('hearts', near(friend, 0.9)),
    wait(2200),
    vanish('crop'),
  ];
}

/** `undefined` where there is no one to take it. */
export function givingScene(crop: Crop, to: Subject, dragged: boolean): Scene | undefined {
  const fetch = (...steps: Step[]): Step[] => (dragged ? [] : steps);
  if (to === 'ela') return forEla(crop);
  if (to === 'bobi') return [...fetch(walk('ela', 'bobi'), face('bobi', 'ela')), ...forBobi(crop)];
  if (to === 'bird')
    return [
      ...fetch(
        send('bird', near('ela', 0, 80), { ms: 900 }),
        makeRoom('bobi', 'bird'),
        wait(900),
        ela('kneel'),
      ),
      ...forFriend(to, crop),
    ];
  if (to === 'snail' || to === 'doll' || to === 'visitor')
    return [...fetch(walk('ela', to), ela('kneel')), ...forFriend(to, crop)];
  return undefined;
}
