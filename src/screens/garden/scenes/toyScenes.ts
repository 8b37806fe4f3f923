import type { Line } from '@/kit/voice/line';

import { type Bed, isRipe, watered } from '../bed';
import { lines } from '../lines';
import {
  bobi,
  ela,
  face,
  hold,
  makeRoom,
  near,
  pickUp,
  say,
  type Scene,
  send,
  show,
  sound,
  stir,
  wait,
  walk,
} from '../player/steps';
import { toyLines } from '../toyLines';
import { BOBI_SHAKES, splash } from './propScenes';

export const TARGETS = ['ela', 'bobi', 'bed', 'puddle', 'snail', 'bird', 'lawn'] as const;
export type Target = (typeof TARGETS)[number];

/** What happens once a toy has got there, whether Ela or a finger brought it. */
export type ToyScenes = Record<Target, Scene>;

const BOUNCE = { ms: 500, arc: true };

export const BALL_SCENES: ToyScenes = {
  ela: [
    ela('surprised'),
    stir('ball', 'leap'),
    sound('bounce'),
    wait(1000),
    hold('ela', 'ball'),
    ela(null),
    say(toyLines.ballEla),
    wait(900),
    ela('jump'),
    wait(1200),
  ],
  bobi: [
    bobi('pant'),
    ela('clap'),
    stir('ball', 'dance'),
    sound('bounce'),
    say(toyLines.ballBobi),
    wait(2600),
  ],
  bed: [
    sound('drop'),
    stir('bed', 'grow'),
    walk('bobi', 'bed', { run: true }),
    bobi('dig'),
    sound('rake'),
    show('soil', near('bed', 0.4)),
    wait(900),
    face('ela', 'bed'),
    ela('giggle'),
    say(toyLines.ballBed),
    show('soil', near('bed', 0.4)),
    wait(2000),
  ],
  puddle: [
    ...splash(),
    walk('ela', 'puddle', { run: true }),
    stir('ball', 'leap'),
    wait(850),
    ...splash('bigSplash'),
    wait(200),
    ela('surprised'),
    show('spray', near('ela', 0.55)),
    say(toyLines.ballPuddle),
    wait(1300),
    ela('giggle'),
    wait(1200),
  ],
  snail: [
    sound('bounce'),
    stir('snail', 'bob'),
    wait(700),
    stir('snail', 'nudge'),
    sound('peep'),
    send('ball', near('snail', 0, 70), { ms: 2400 }),
    face('bobi', 'snail'),
    bobi('tilt'),
    say(toyLines.ballSnail),
    wait(2700),
  ],
  bird: [
    sound('bird'),
    stir('bird', 'hop'),
    send('ball', near('ela', 0, 70), { ms: 900, arc: true }),
    makeRoom('bobi', 'ball'),
    wait(900),
    sound('bounce'),
    send('bird', near('ball', 0.56), { ms: 1000 }),
    wait(1000),
    stir('bird', 'dance'),
    stir('ball', 'sway'),
    ela('clap'),
    say(toyLines.ballBird),
    wait(2600),
  ],
  lawn: [
    sound('bounce'),
    stir('ball', 'hop'),
    say(lines.ballChase, lines.ballGo),
    wait(500),
    pickUp('bobi', 'ball'),
    walk('bobi', 'ela', { run: true }),
    send('ball', near('bobi', -0.1, 34), BOUNCE),
    sound('bounce'),
    bobi('pant'),
    wait(1100),
    face('ela', 'bobi'),
    ela('clap'),
    wait(900),
    bobi('wag'),
    say(lines.ballBack, lines.ballThanks),
    wait(1400),
  ],
};

function growthLine(bed: Bed): Line {
  if (isRipe(bed)) return toyLines.grewEnough;
  const grown = watered(bed);
  if (!isRipe(grown)) return grown.waterings === 1 ? toyLines.grewSprout : toyLines.grewBud;
  return { flower: lines.flowerOpens, strawberry: toyLines.grewStrawberry, carrot: toyLines.grewCarrot }[
    bed.crop
  ];
}

export function canScenes(bed: Bed): ToyScenes {
  return {
    ela: [
      ela('surprised'),
      wait(1200),
      ela('giggle'),
      show('spray', near('ela', 0.6)),
      say(toyLines.canEla),
      wait(2000),
    ],
    bobi: [
      bobi('stretch'),
      wait(1200),
      ...BOBI_SHAKES,
      wait(1500),
      bobi('wag'),
      say(toyLines.canBobi),
      wait(1500),
    ],
    bed: [
      wait(300),
      { do: 'water' },
      sound('grow'),
      stir('bed', 'grow'),
      show('sparkles', near('bed', 0.6)),
      say(growthLine(bed)),
      wait(1700),
    ],
    puddle: [
      show('ripples', near('puddle', 0.35)),
      stir('puddle', 'swell'),
      wait(800),
      say(toyLines.canPuddle),
      wait(2200),
    ],
    snail: [
      wait(600),
      stir('snail', 'dance'),
      sound('peep'),
      show('hearts', near('snail', 0.8)),
      say(toyLines.canSnail),
      wait(2400),
    ],
    bird: [
      stir('bird', 'shake'),
      wait(900),
      sound('bird'),
      show('spray', near('bird', 0.3)),
      say(toyLines.canBird),
      wait(700),
      stir('bird', 'dance'),
      wait(1800),
    ],
    lawn: [wait(900), sound('bloom'), show('daisy', near('lawn')), say(toyLines.canLawn), wait(2000)],
  };
}
