import { lines } from '../lines';
import {
  bobi,
  ela,
  face,
  near,
  say,
  type Scene,
  send,
  show,
  sound,
  type Step,
  stir,
  wait,
  walk,
} from '../player/steps';

const WATER = near('puddle', 0.35);

export function splash(overlay: 'splash' | 'bigSplash' = 'splash'): Step[] {
  return [sound('splash'), show(overlay, WATER), stir('puddle', 'bob')];
}

export const BOBI_SHAKES: Scene = [bobi('shake'), sound('shake'), show('spray', near('bobi', 0.45))];

export const PUDDLE_SCENES: Record<string, Scene> = {
  elaSplashes: [
    walk('ela', near('puddle', 0.3)),
    ela('jump'),
    ...splash(),
    say(lines.puddleJump, lines.puddleBoots),
    wait(950),
    ...splash(),
    wait(950),
    ...splash(),
    wait(900),
  ],
  bobiDrinks: [
    walk('bobi', 'puddle', { run: true }),
    bobi('drink'),
    sound('lap'),
    show('ripples', WATER),
    wait(1900),
    ...BOBI_SHAKES,
    wait(1400),
    bobi('wag'),
    say(lines.puddleDrink, lines.puddleWet),
    wait(1200),
  ],
  elaBlowsLeaf: [
    say(lines.puddleLeaf, lines.puddleRings),

    walk('ela', 'puddle'),
    ela('kneel'),
    sound('puff'),
    show('ripples', WATER),
    stir('puddle', 'bob'),
    wait(2600),
  ],
};

export const SNAIL_SCENES: Record<string, Scene> = {
  elaKneelsToSnail: [
    say(lines.snailHello, lines.snailHouse, lines.snailFeelers),

    walk('ela', 'snail'),
    ela('kneel'),
    stir('snail', 'nudge'),
    show('hearts', near('snail', 0.8)),
    wait(2800),
  ],
  bobiSniffsSnail: [
    walk('bobi', 'snail'),
    bobi('sniff'),
    wait(1000),
    stir('snail', 'hop'),
    sound('peep'),
    bobi('jump'),
    wait(800),
    bobi('tilt'),
    say(lines.snailNose, lines.snailSlow),
    wait(1800),
  ],
};

export const BIRD_SCENES: Record<string, Scene> = {
  birdSings: [
    say(lines.birdBlue, lines.birdSings),

    walk('ela', 'bird'),
    ela('point'),
    sound('bird'),
    stir('bird', 'dance'),
    show('notes', near('bird', 0.6, -26)),
    wait(2500),
  ],
  birdOnEla: [
    send('bird', near('ela', 0.92), { ms: 1200 }),
    wait(1200),
    ela('surprised'),
    sound('bird'),
    stir('bird', 'bob'),
    say(lines.birdHead),
    wait(2600),
  ],
  bobiChasesBird: [
    send('bird', near('bobi', 1.5, 30), { ms: 1100 }),
    wait(1000),
    stir('bird', 'flutter'),
    bobi('jump'),
    sound('bark'),
    wait(700),
    say(lines.birdFly, lines.birdMorning),
    wait(2000),
  ],
};

/** For a bed that has been watered this many times, and is not yet ripe. */
export function bedScenes(waterings: number): Record<string, Scene> {
  const seen = [lines.bedSeed, lines.bedSprout][waterings] ?? lines.bedBud;
  return {
    elaLooksAtBed: [say(seen), walk('ela', 'bed'), ela('kneel'), wait(2200), stir('can', 'hop'), wait(600)],
    bobiSniffsBed: [
      say(lines.bedWater),

      walk('bobi', 'bed'),
      bobi('sniff'),
      wait(900),
      face('bobi', 'can'),
      bobi('paw'),
      stir('can', 'hop'),
      wait(2000),
    ],
  };
}

export const DOLL_SCENES: Record<string, Scene> = {
  elaGreetsDoll: [
    say(lines.dollHello),

    walk('ela', 'doll'),
    ela('kneel'),
    stir('doll', 'dance'),
    show('hearts', near('doll', 0.9)),
    wait(2600),
  ],
  bobiNapsByDoll: [
    say(lines.dollSits),

    walk('bobi', 'doll'),
    bobi('wag'),
    wait(1600),
    bobi('sleep'),
    wait(2200),
  ],
};

export const DRAWING_SCENES: Record<string, Scene> = {
  bobiAdmiresDrawing: [say(lines.drawingYours), walk('bobi', 'drawing'), bobi('wag'), wait(2400)],
  elaAdmiresDrawing: [
    say(lines.drawingColours, lines.drawingBlank),

    walk('ela', 'drawing'),
    ela('clap'),
    wait(2400),
  ],
};

export const SUN_SCENES: Record<string, Scene> = {
  elaWavesAtSun: [ela('wave'), say(lines.sunHello), wait(2200)],
  bobiSunbathes: [bobi('stretch'), say(lines.sunWarm), wait(1500), bobi('roll'), wait(1600)],
};

export const MOON_SCENES: Record<string, Scene> = {
  elaWavesAtMoon: [ela('wave'), say(lines.moonHello), wait(2200)],
  bobiHearsOwl: [sound('owl'), bobi('tilt'), wait(1400), say(lines.moonLight), wait(1600)],
};

/** The rain itself begins with the touch, and a rainbow follows whatever is touched meanwhile. */
export const SHOWER: Scene = [
  ela('umbrella'),
  say(lines.rainUmbrella, lines.rainPatter),
  walk('bobi', 'ela', { meanwhile: true }),
  stir('puddle', 'swell'),
  show('ripples', WATER),
  wait(2000),
  stir('snail', 'dance'),
  show('ripples', WATER),
  wait(2200),
  stir('snail', 'nudge'),
  wait(1400),
  ...BOBI_SHAKES,
  ela('point'),
  say(lines.rainbowLook, lines.rainbowColours),
  wait(1500),
  bobi('wag'),
  wait(1600),
];
