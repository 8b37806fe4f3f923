import type { BobiPose, ElaPose } from '@/kit/guides/poses';
import type { Line } from '@/kit/voice/line';
import { createDeck, type Random } from '@/utils/random';

import type { Daylight } from './daylight';
import type { Place, Plaything } from './layout';
import { lines } from './lines';

/** A line with what each guide does as it is said. */
export type Cue = {
  readonly line: Line;
  readonly ela?: ElaPose;
  readonly bobi?: BobiPose;
  /** What Ela turns toward. */
  readonly toward?: Place | Plaything | 'ball';
};

type Occasion =
  Daylight | Place | Plaything | 'return' | 'ela' | 'bobi' | 'stroke' | 'throw' | 'fetched' | 'idle';

function plain(...said: Line[]): Cue[] {
  return said.map((line) => ({ line }));
}

function about(toward: Plaything, ...said: Line[]): Cue[] {
  return said.map((line) => ({ line, toward, ela: 'point', bobi: line.speaker === 'bobi' ? 'wag' : 'tilt' }));
}

export const CUES: Record<Occasion, readonly Cue[]> = {
  morning: plain(lines.morningSun, lines.morningFlowers),
  day: plain(lines.dayWelcome, lines.dayLovely),
  evening: plain(lines.eveningSky, lines.eveningMoon),

  tent: plain(lines.tent, lines.tentGames),
  tree: plain(lines.tree, lines.treeBooks),
  cinema: plain(lines.cinema, lines.cinemaLook),
  sleep: plain(lines.sleep, lines.sleepCorner),
  return: plain(lines.backGarden, lines.backHello, lines.backWhere, lines.backGrass).map((cue) => ({
    ...cue,
    ela: 'wave',
    bobi: 'wag',
  })),

  ela: [
    { line: lines.elaHello, ela: 'wave' },
    { line: lines.elaClap, ela: 'clap', bobi: 'wag' },
    { line: lines.elaPat, ela: 'pat', bobi: 'wag' },
    { line: lines.elaBoots, ela: 'talk', bobi: 'tilt' },
    { line: lines.elaTickle, ela: 'clap' },
    { line: lines.elaYawn, ela: 'yawn', bobi: 'stretch' },
    { line: lines.elaTree, ela: 'point', toward: 'tree' },
  ],
  bobi: [
    { line: lines.bobiWag, bobi: 'wag' },
    { line: lines.bobiListen, bobi: 'tilt' },
    { line: lines.bobiSniff, bobi: 'sniff' },
    { line: lines.bobiStretch, bobi: 'stretch' },
    { line: lines.bobiEars, bobi: 'tilt', ela: 'pat' },
  ],
  stroke: [
    { line: lines.bobiTummy, bobi: 'roll' },
    { line: lines.bobiRoll, bobi: 'roll', ela: 'clap' },
  ],

  flower: about('flower', lines.flowerOpens, lines.flowerPink, lines.flowerSmell),
  snail: about('snail', lines.snailHello, lines.snailSlow, lines.snailHouse),
  bird: about('bird', lines.birdSings, lines.birdMorning, lines.birdBlue),
  puddle: about('puddle', lines.puddleRings, lines.puddleWet, lines.puddleLeaf),
  throw: plain(lines.ballChase, lines.ballGo),
  fetched: [
    { line: lines.ballBack, bobi: 'wag', ela: 'clap' },
    { line: lines.ballThanks, bobi: 'wag', ela: 'pat' },
  ],

  idle: [
    { line: lines.inviteBall, bobi: 'tilt', ela: 'point', toward: 'ball' },
    { line: lines.inviteFlower, ela: 'point', toward: 'flower' },
    { line: lines.inviteTent, ela: 'point', toward: 'tent' },
  ],
};

/** Gives each occasion's cues in turn, all of them before any comes again and never one twice running. */
export function createTalk(random: Random): (occasion: Occasion) => Cue {
  const decks = new Map<Occasion, () => Cue>();
  return (occasion) => {
    const deck = decks.get(occasion) ?? createDeck(CUES[occasion], random);
    decks.set(occasion, deck);
    return deck();
  };
}

export const cueFor = createTalk(Math.random);
