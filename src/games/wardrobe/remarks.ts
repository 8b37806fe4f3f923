import { type Line, pickAnother, type Random } from '@/kit/pure';

import { lines } from './lines';
import type { Item } from './rules';

const REMARKS: Readonly<Record<Item, readonly Line[]>> = {
  raincoat: [lines.rainReady, lines.rainMirror],
  pyjamas: [lines.nightMoon, lines.pyjamasCosy],
  dungarees: [lines.dungareesPocket, lines.gardenApples],
  'winter-coat': [lines.snowFalling, lines.coatWarm],
  'beach-clothes': [lines.beachCool, lines.beachBoat],
  'party-dress': [lines.partyBalloons, lines.dressTwirls],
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
  'no-glasses': [],
};

/** The guides let at least this long pass between two remarks. */
export const REMARK_GAP_MS = 9000;

/** Gives what a guide says about a new item: now and then one line, and otherwise none. */
export function createRemarker(random: Random): (item: Item, now: number) => Line[] {
  let last: { line: Line; at: number } | undefined;
  return (item, now) => {
    if (REMARKS[item].length === 0 || (last && now - last.at < REMARK_GAP_MS)) return [];
    last = { line: pickAnother(REMARKS[item], last?.line, random), at: now };
    return [last.line];
  };
}
