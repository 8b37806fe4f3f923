import again from '@assets/sounds/again.m4a';
import bark from '@assets/sounds/bark.m4a';
import bird from '@assets/sounds/bird.m4a';
import bloom from '@assets/sounds/bloom.m4a';
import bounce from '@assets/sounds/bounce.m4a';
import bubbles from '@assets/sounds/bubbles.m4a';
import buzz from '@assets/sounds/buzz.m4a';
import cat from '@assets/sounds/cat.m4a';
import celebrate from '@assets/sounds/celebrate.m4a';
import cloth from '@assets/sounds/cloth.m4a';
import cow from '@assets/sounds/cow.m4a';
import curtain from '@assets/sounds/curtain.m4a';
import dog from '@assets/sounds/dog.m4a';
import drop from '@assets/sounds/drop.m4a';
import dry from '@assets/sounds/dry.m4a';
import duck from '@assets/sounds/duck.m4a';
import flip from '@assets/sounds/flip.m4a';
import frog from '@assets/sounds/frog.m4a';
import grow from '@assets/sounds/grow.m4a';
import heartbeat from '@assets/sounds/heartbeat.m4a';
import hen from '@assets/sounds/hen.m4a';
import hop from '@assets/sounds/hop.m4a';
import horse from '@assets/sounds/horse.m4a';
import kick from '@assets/sounds/kick.m4a';
import lap from '@assets/sounds/lap.m4a';
import leaves from '@assets/sounds/leaves.m4a';
import lull from '@assets/sounds/lull.m4a';
import lullaby from '@assets/sounds/lullaby.m4a';
import munch from '@assets/sounds/munch.m4a';
import note1 from '@assets/sounds/note-1.m4a';
import note2 from '@assets/sounds/note-2.m4a';
import note3 from '@assets/sounds/note-3.m4a';
import note4 from '@assets/sounds/note-4.m4a';
import note5 from '@assets/sounds/note-5.m4a';
import note6 from '@assets/sounds/note-6.m4a';
import note7 from '@assets/sounds/note-7.m4a';
import note8 from '@assets/sounds/note-8.m4a';
import open from '@assets/sounds/open.m4a';
import owl from '@assets/sounds/owl.m4a';
import page from '@assets/sounds/page.m4a';
import paint from '@assets/sounds/paint.m4a';
import pant from '@assets/sounds/pant.m4a';
import peep from '@assets/sounds/peep.m4a';
import pickUp from '@assets/sounds/pick-up.m4a';
import pig from '@assets/sounds/pig.m4a';
import pop1 from '@assets/sounds/pop-1.m4a';
import pop2 from '@assets/sounds/pop-2.m4a';
import pop3 from '@assets/sounds/pop-3.m4a';
import pour from '@assets/sounds/pour.m4a';
import puff from '@assets/sounds/puff.m4a';
import rain from '@assets/sounds/rain.m4a';
import rake from '@assets/sounds/rake.m4a';
import right from '@assets/sounds/right.m4a';
import rinse from '@assets/sounds/rinse.m4a';
import ripple from '@assets/sounds/ripple.m4a';
import roll from '@assets/sounds/roll.m4a';
import rooster from '@assets/sounds/rooster.m4a';
import scrub from '@assets/sounds/scrub.m4a';
import shake from '@assets/sounds/shake.m4a';
import sheep from '@assets/sounds/sheep.m4a';
import snow from '@assets/sounds/snow.m4a';
import soap from '@assets/sounds/soap.m4a';
import splash from '@assets/sounds/splash.m4a';
import tap from '@assets/sounds/tap.m4a';
import twinkle from '@assets/sounds/twinkle.m4a';
import wand from '@assets/sounds/wand.m4a';
import wind from '@assets/sounds/wind.m4a';

/** Sounds by what they mean, each with the variants that may be played for it. */
export const EFFECTS = {
  tap: [tap],
  open: [open],
  right: [right],
  /** A soft, neutral answer to a miss. */
  again: [again],
  celebrate: [celebrate],
  pop: [pop1, pop2, pop3],
  pickUp: [pickUp],
  drop: [drop],
  flip: [flip],
  page: [page],
  paint: [paint],
  wand: [wand],
  cloth: [cloth],
  leaves: [leaves],
  curtain: [curtain],
  /** Two sleepy music-box notes. */
  lull: [lull],
  bloom: [bloom],
  peep: [peep],
  ripple: [ripple],
  bounce: [bounce],
  soap: [soap],
  scrub: [scrub],
  rinse: [rinse],
  dry: [dry],
  splash: [splash],
  /** A watering can. */
  pour: [pour],
  /** A shower of four seconds. */
  rain: [rain],
  bubbles: [bubbles],
  wind: [wind],
  rake: [rake],
  /** Two steps in snow. */
  snow: [snow],
  munch: [munch],
  grow: [grow],
  kick: [kick],
  hop: [hop],
  twinkle: [twinkle],
  /** Blowing out a candle. */
  puff: [puff],
  /** Two glides on skates. */
  roll: [roll],
  heartbeat: [heartbeat],

  // Instruments and foley that go with what an animal does.
  pant: [pant],
  shake: [shake],
  lap: [lap],
  buzz: [buzz],

  // The piano, C4 to C5.
  note1: [note1],
  note2: [note2],
  note3: [note3],
  note4: [note4],
  note5: [note5],
  note6: [note6],
  note7: [note7],
  note8: [note8],

  // Recordings of real animals.
  /** One short bark; `dog` is two. */
  bark: [bark],
  bird: [bird],
  cat: [cat],
  cow: [cow],
  dog: [dog],
  duck: [duck],
  frog: [frog],
  hen: [hen],
  horse: [horse],
  owl: [owl],
  pig: [pig],
  rooster: [rooster],
  sheep: [sheep],
} as const satisfies Record<string, readonly [number, ...number[]]>;

export type Effect = keyof typeof EFFECTS;

/** Each piece ends in silence, so it loops without a seam. */
export const MUSIC = { lullaby } as const;

export type Music = keyof typeof MUSIC;
