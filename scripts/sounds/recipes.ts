import type { Source } from './packages';
import type { Recipe, Take } from './recipe';
import type { Part } from './score';

type TakeOptions<Kind extends Take['kind']> = Omit<Extract<Take, { kind: Kind }>, 'kind'>;
type Cut = Omit<TakeOptions<'recorded'>, 'source' | 'path'>;

function played(seconds: number, underVoiceDb: number, ...parts: Part[]): Recipe {
  return { take: { kind: 'played', parts }, seconds, fadeOutSeconds: seconds * 0.45, underVoiceDb };
}

function brushed(seconds: number, options: TakeOptions<'brushed'>): Recipe {
  return { take: { kind: 'brushed', ...options }, seconds, fadeOutSeconds: 0.04, underVoiceDb: 7.5 };
}

function recorded(source: Source, path: string, seconds: number, cut: Cut = {}): Recipe {
  const take: Take = { kind: 'recorded', source, path, ...cut };
  return { take, seconds, fadeOutSeconds: seconds * 0.35, underVoiceDb: 7 };
}

function foley(path: string, seconds: number, cut: Cut = {}): Recipe {
  return recorded('scratch', `Effects/${path}`, seconds, cut);
}

function footstep(name: string, seconds: number, cut: Cut = {}): Recipe {
  return { ...recorded('minetest', `default/sounds/default_${name}.ogg`, seconds, cut), mellowAboveHz: 4000 };
}

function call(source: Source, path: string, seconds: number, cut: Cut = {}): Recipe {
  return { take: { kind: 'recorded', source, path, ...cut }, seconds, fadeOutSeconds: 0.08, underVoiceDb: 4 };
}

function pianoKey(notes: string, pitchHz: number): Recipe {
  const take: Take = { kind: 'played', parts: [{ instrument: 'piano', notes, touch: 0.48 }], pitchHz };
  return { take, seconds: 1.5, fadeOutSeconds: 0.6, underVoiceDb: 5 };
}

// Everything pitched keeps to C major, so effects that overlap each other or the piano agree.
const EFFECTS = {
  tap: played(0.22, 7.5, { instrument: 'marimba', notes: 'G5', touch: 0.4 }),
  open: played(0.7, 6, { instrument: 'marimba', notes: 'C5 G5', stepSeconds: 0.11 }),
  right: played(1, 4, { instrument: 'celesta', notes: 'C5 E5 G5', stepSeconds: 0.11 }),
  // One pitch twice: it neither falls like a "no" nor rises like a "yes".
  again: played(0.55, 7.5, { instrument: 'marimba', notes: 'G4 G4', stepSeconds: 0.17, touch: 0.35 }),
  celebrate: played(
    2.2,
    3.5,
    { instrument: 'celesta', notes: 'C5 E5 G5 C6 - G5 C6+E6', stepSeconds: 0.16 },
    { instrument: 'harp', notes: 'C4 - G4 - - - C4+G4+E5', stepSeconds: 0.16 },
  ),
  'pick-up': played(0.3, 7.5, { instrument: 'kalimba', notes: 'E5 A5', stepSeconds: 0.05 }),
  drop: played(0.35, 7, { instrument: 'marimba', notes: 'E5 C5', stepSeconds: 0.05 }),
  wand: played(
    1.4,
    4,
    { instrument: 'celesta', notes: 'G5 A5 C6 D6 E6 G6', stepSeconds: 0.15, touch: 0.45 },
    { instrument: 'harp', notes: 'C5 - E5 - G5', stepSeconds: 0.15, touch: 0.4 },
  ),
  lull: {
    ...played(1.8, 6, { instrument: 'musicBox', notes: 'G5 E5', stepSeconds: 0.55 }),
    mellowAboveHz: 1800,
  },
  bloom: played(1, 6, { instrument: 'harp', notes: 'G4 C5 E5 G5 C6', stepSeconds: 0.07 }),
  bounce: played(0.6, 6, { instrument: 'kalimba', notes: 'G4 - - C5 - C5', stepSeconds: 0.06 }),

  'pop-1': foley('Pop.wav', 0.15),
  'pop-2': foley('Pop.wav', 0.15, { speed: 1.19 }),
  'pop-3': foley('Pop.wav', 0.15, { speed: 1.41 }),
  paint: foley('WaterDrop.mp3', 0.22, { fromSeconds: 0.07 }),
  ripple: foley('Ripples.wav', 0.9),
  soap: foley('Bubbles.wav', 0.5, { fromSeconds: 2.1 }),
  rinse: { ...foley('WaterRunning.mp3', 0.5, { fromSeconds: 0.3, speed: 0.7 }), mellowAboveHz: 2500 },
  peep: { ...call('scratch', 'Animal/Bird.wav', 0.16), underVoiceDb: 7.5 },

  flip: brushed(0.16, { bandHz: [700, 3000], strokes: 1, grain: 0.4 }),
  page: brushed(0.4, { bandHz: [800, 3800], strokes: 1, grain: 0.6 }),
  cloth: brushed(0.36, { bandHz: [450, 2200], strokes: 2, grain: 0.35 }),
  leaves: brushed(0.9, { bandHz: [1500, 5000], strokes: 2, grain: 0.9 }),
  curtain: brushed(0.8, { bandHz: [400, 2000], strokes: 1, grain: 0.35 }),
  scrub: brushed(0.5, { bandHz: [900, 3200], strokes: 2, grain: 0.5 }),
  dry: brushed(0.5, { bandHz: [300, 1400], strokes: 2, grain: 0.2 }),
};

const OUTDOORS = {
  splash: footstep('water_footstep.1', 0.9, { fromSeconds: 0.8, speed: 1.15 }),
  snow: footstep('snow_footstep.5', 0.75, { againAtSeconds: [0.4] }),
  munch: footstep('snow_footstep.4', 0.8, { speed: 1.6, againAtSeconds: [0.28, 0.56] }),
  pour: {
    ...foley('WaterRunning.mp3', 1.5, { fromSeconds: 0.15, speed: 0.9 }),
    fadeInSeconds: 0.2,
    mellowAboveHz: 3200,
  },
  rain: {
    ...recorded('minetest', 'env_sounds/sounds/env_sounds_water.3.ogg', 4, { fromSeconds: 0.9, speed: 1.1 }),
    fadeInSeconds: 0.7,
    underVoiceDb: 7.5,
    mellowAboveHz: 4500,
  },
  bubbles: { ...foley('Bubbles.wav', 1.3, { fromSeconds: 0.9, speed: 1.5 }), mellowAboveHz: 2500 },
  wind: { ...brushed(1.8, { bandHz: [250, 800], strokes: 1, grain: 0.1 }), fadeOutSeconds: 0.3 },
  rake: brushed(1.2, { bandHz: [900, 3600], strokes: 2, grain: 1 }),
  puff: brushed(0.4, { bandHz: [350, 1500], strokes: 1, grain: 0.1 }),
  roll: { ...brushed(1.4, { bandHz: [180, 700], strokes: 2, grain: 0.7 }), fadeOutSeconds: 0.15 },

  grow: played(1.4, 6, { instrument: 'kalimba', notes: 'C4 E4 G4 C5 E5 G5', stepSeconds: 0.13 }),
  kick: played(0.3, 7, { instrument: 'marimba', notes: 'C4+G4', touch: 0.6 }),
  hop: played(0.45, 7, { instrument: 'pizzicato', notes: 'G4 C5', stepSeconds: 0.09 }),
  twinkle: played(1.1, 7, { instrument: 'celesta', notes: 'E6 C6 G6', stepSeconds: 0.14, touch: 0.35 }),
  // A muffled wood block, since a phone's speaker cannot play a thud as low as a real heart's.
  heartbeat: {
    ...played(1.7, 7.5, {
      instrument: 'woodblock',
      notes: 'E3 C3 - - E3 C3',
      stepSeconds: 0.21,
      holdSeconds: 0.1,
    }),
    fadeOutSeconds: 0.35,
    mellowAboveHz: 700,
  },

  // No licensed recording of these was found, so each is an instrument or foley that passes for no animal.
  pant: {
    ...recorded('scratch', 'Percussion/Shaker.wav', 0.95, {
      fromSeconds: 0.38,
      speed: 0.6,
      againAtSeconds: [0.23, 0.46],
    }),
    mellowAboveHz: 2200,
  },
  shake: brushed(0.9, { bandHz: [600, 3000], strokes: 6, grain: 0.8 }),
  lap: foley('WaterDrop.mp3', 1.1, { fromSeconds: 0.07, speed: 1.4, againAtSeconds: [0.27, 0.54, 0.81] }),
  buzz: {
    ...played(0.9, 7.5, {
      instrument: 'cello',
      notes: 'G3 A3 '.repeat(6),
      stepSeconds: 0.07,
      holdSeconds: 0.09,
    }),
    mellowAboveHz: 2200,
  },
};

const PIANO = {
  'note-1': pianoKey('C4', 261.63),
  'note-2': pianoKey('D4', 293.66),
  'note-3': pianoKey('E4', 329.63),
  'note-4': pianoKey('F4', 349.23),
  'note-5': pianoKey('G4', 392),
  'note-6': pianoKey('A4', 440),
  'note-7': pianoKey('B4', 493.88),
  'note-8': pianoKey('C5', 523.25),
};

const ANIMALS = {
  bark: { ...call('scratch', 'Animal/Dog2.wav', 0.25, { speed: 0.9 }), underVoiceDb: 7 },
  bird: call('scratch', 'Animal/Bird.wav', 0.95, { againAtSeconds: [0.52] }),
  cat: call('bigSoundBank', 'cat.mp3', 1.25, { fromSeconds: 1.49 }),
  cow: call('bigSoundBank', 'cow.mp3', 1.9, { fromSeconds: 3.45 }),
  dog: call('scratch', 'Animal/Dog1.wav', 0.62, { againAtSeconds: [0.36] }),
  duck: call('bigSoundBank', 'duck.mp3', 1.32, { fromSeconds: 1.38 }),
  frog: call('bigSoundBank', 'frog.mp3', 1.42, { fromSeconds: 0.25 }),
  hen: call('zeroAd', 'chicken_11.ogg', 1.3, { fromSeconds: 0.5 }),
  horse: call('bigSoundBank', 'horse.mp3', 1.6, { fromSeconds: 0.12 }),
  owl: call('bigSoundBank', 'owl.mp3', 1.3, { fromSeconds: 5.2 }),
  pig: call('bigSoundBank', 'pig.mp3', 1.2),
  rooster: call('bigSoundBank', 'rooster.mp3', 2.2, { fromSeconds: 0.06 }),
  sheep: call('bigSoundBank', 'sheep.mp3', 0.7, { fromSeconds: 0.1 }),
};

const BEAT_SECONDS = 0.8;
const OPENING = 'C5 C5 G5 G5 | A5 A5 G5 - | F5 F5 E5 E5 | D5 D5 C5 -';
const MIDDLE = 'G5 G5 F5 F5 | E5 E5 D5 -';
const UNDER_OPENING = 'C4 - E4 - | F4 - E4 G4 | D4 - C4 - | F4 G4 C4+E4 -';
const UNDER_MIDDLE = 'E4 G4 D4 G4 | C4 G4 B3 G4';

/**
 * The traditional tune of "Twinkle, Twinkle" and "Daha Dün Annemizin". Its last chord dies away,
 * so the loop point falls in silence, where neither AAC's padding nor a player's gap can be heard.
 */
const lullaby: Recipe = {
  take: {
    kind: 'played',
    parts: [
      {
        instrument: 'musicBox',
        notes: `${OPENING} | ${MIDDLE} | ${MIDDLE} | ${OPENING}`,
        stepSeconds: BEAT_SECONDS,
        holdSeconds: 3,
        touch: 0.55,
      },
      {
        instrument: 'musicBox',
        notes: `${UNDER_OPENING} | ${UNDER_MIDDLE} | ${UNDER_MIDDLE} | ${UNDER_OPENING}`,
        stepSeconds: BEAT_SECONDS,
        holdSeconds: 3,
        touch: 0.36,
      },
    ],
  },
  seconds: 50 * BEAT_SECONDS,
  fadeOutSeconds: 1.6,
  underVoiceDb: 7,
  mellowAboveHz: 1800,
};

/** Each key names a file in assets/sounds. */
export const RECIPES: Record<string, Recipe> = { ...EFFECTS, ...OUTDOORS, ...PIANO, ...ANIMALS, lullaby };
