import { createDeck, type Line, pickAnother, type Random } from '@/kit/pure';

import { colourLineOf } from './colourLines';
import type { Item } from './items';
import { itemLines, lines } from './lines';
import { fromShelf, type Piece } from './outfit';

/** The first of each is true of the item wherever it is worn. */
const REMARKS: Readonly<Record<Item, readonly [Line, ...Line[]]>> = {
  raincoat: [lines.raincoatDry, lines.rainMirror],
  pyjamas: [lines.pyjamasCosy, lines.nightMoon],
  dungarees: [lines.dungareesPocket, lines.gardenApples],
  'winter-coat': [lines.coatWarm, lines.snowFalling],
  'beach-clothes': [lines.beachCool, lines.beachBoat],
  'party-dress': [lines.dressTwirls, lines.partyBalloons],
  'doctor-coat': [lines.doctorHelps, lines.doctorListens],
  'bee-costume': [lines.beeFlowers, lines.beeHoney],
  'rain-boots': [lines.bootsPuddles],
  slippers: [lines.slippersEars],
  trainers: [lines.trainersRun],
  'snow-boots': [lines.snowBootsWarm],
  sandals: [lines.sandalsToes],
  'ballet-shoes': [lines.balletTiptoe],
  flippers: [lines.flippersDuck],
  skates: [lines.skatesWheels],
  'round-glasses': [lines.glassesSee],
  'heart-glasses': [lines.glassesSee],
  'square-glasses': [lines.glassesSee],
  'star-glasses': [lines.glassesSee],
  'flower-glasses': [lines.glassesSee],
  sunglasses: [lines.sunglassesShade],
  goggles: [lines.gogglesFish],
  'no-glasses': [lines.eyesShow],
};

/** The guides let at least this long pass between two remarks. */
export const REMARK_GAP_MS = 9000;

/** Gives what a guide says about a new item: now and then one line, and otherwise none. */
export function createRemarker(random: Random): (item: Item, now: number) => Line[] {
  let last: { line: Line; at: number } | undefined;
  return (item, now) => {
    if (last && now - last.at < REMARK_GAP_MS) return [];
    last = { line: pickAnother(REMARKS[item], last?.line, random), at: now };
    return [last.line];
  };
}

/** Names a piece, always in its true colour. */
export function nameOf({ item, colour }: Piece): Line {
  return (colour !== fromShelf(item).colour && colourLineOf(item, colour)) || itemLines[item];
}

/** What Bobi may wonder about, by the clothes whose outing it is. */
export const WONDERS = {
  raincoat: { question: lines.wonderRain, ready: lines.rainReady },
  'winter-coat': { question: lines.wonderSnow, ready: lines.snowReady },
  pyjamas: { question: lines.wonderNight, ready: lines.nightReady },
  'beach-clothes': { question: lines.wonderBeach, ready: lines.beachReady },
  'party-dress': { question: lines.wonderParty, ready: lines.partyReady },
} as const;

export type Wonder = keyof typeof WONDERS;

/** No answer is wrong: each gets something true about the thing that was chosen. */
export function replyTo(wonder: Wonder, item: Item): Line {
  return item === wonder ? WONDERS[wonder].ready : REMARKS[item][0];
}

export const WONDER_GAP_MS = 45_000;
export const CHOICES_BETWEEN_WONDERS = 2;

export type Wondering = {
  readonly noteChoice: () => void;
  /** Asked at each lull. Gives a wonder only to a child who has been choosing, and never about what is worn. */
  readonly next: (worn: Item<'clothes'>, now: number) => Wonder | undefined;
};

export function createWondering(random: Random): Wondering {
  const deal = createDeck(Object.keys(WONDERS) as Wonder[], random);
  let choices = 0;
  let lastAt = -Infinity;
  return {
    noteChoice: () => void choices++,
    next(worn, now) {
      if (choices < CHOICES_BETWEEN_WONDERS || now - lastAt < WONDER_GAP_MS) return undefined;
      [choices, lastAt] = [0, now];
      const wonder = deal();
      return wonder === worn ? deal() : wonder;
    },
  };
}
