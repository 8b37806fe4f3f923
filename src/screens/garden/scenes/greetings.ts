import type { Today } from '@/kit/calendar/calendar';
import type { Line } from '@/kit/voice/line';
import { pick, type Random } from '@/utils/random';

import { lines } from '../lines';
import type { GardenState } from '../player/state';
import { bobi, callOut, ela, face, say, type Scene, stir, wait } from '../player/steps';
import { visitorLines } from '../visitorLines';

const HELLOS = [lines.helloFriend, lines.helloWelcome, lines.helloBoth];

const ON_THE_LIGHT = {
  morning: [lines.morningSun, lines.morningFlowers],
  day: [lines.dayWelcome, lines.dayLovely],
  evening: [lines.eveningSky, lines.eveningSun],
  night: [lines.nightMoon, lines.nightStars],
};

const ON_THE_SEASON = {
  spring: [lines.springBlossom, lines.springHere],
  summer: [lines.summerWarm, lines.summerCherries],
  autumn: [lines.autumnLeaves, lines.autumnCrunch],
  winter: [lines.winterSnow, lines.winterPaws],
};

export function remarksOn({ season, visitor }: Today): Line[] {
  return [...ON_THE_SEASON[season], visitorLines[`${visitor}Name`], visitorLines[`${visitor}Fact`]];
}

/** The guides say who they are once. After that they greet a friend, and remark on the season or the visitor. */
export function greeting(today: Today, introduced: boolean, random: Random): [Line, Line] {
  if (!introduced) return [lines.elaIntroduces, pick(ON_THE_LIGHT[today.daylight], random)];
  return [pick([...HELLOS, ...ON_THE_LIGHT[today.daylight]], random), pick(remarksOn(today), random)];
}

const WAVE_MS = 2600;

export const WAVING: Scene = [ela('wave'), bobi('wag'), wait(WAVE_MS)];

/** The guides are waving already in the Garden's first picture. */
export function wavingHello(state: GardenState, now: number): GardenState {
  const poseUntil = now + WAVE_MS;
  return {
    ...state,
    ela: { ...state.ela, pose: 'wave', poseUntil },
    bobi: { ...state.bobi, pose: 'wag', poseUntil },
  };
}

export const WELCOME_BACK: Scene = [
  callOut(lines.backGarden, lines.backHello, lines.backWhere, lines.backAir),
  ...WAVING,
];

/** The one reminder that an idle child gets. Each shows what it names. */
export const INVITATIONS: Record<string, Scene> = {
  inviteBall: [face('ela', 'ball'), ela('point'), stir('ball', 'hop'), say(lines.inviteBall), wait(2600)],
  invitePuddle: [
    face('ela', 'puddle'),
    ela('point'),
    stir('puddle', 'bob'),
    say(lines.invitePuddle),
    wait(2600),
  ],
  inviteCloud: [
    face('ela', 'cloud'),
    ela('point'),
    stir('cloud', 'dance'),
    say(lines.inviteCloud),
    wait(2600),
  ],
  inviteTent: [face('ela', 'doll'), ela('point'), say(lines.inviteTent), wait(2600)],
};
