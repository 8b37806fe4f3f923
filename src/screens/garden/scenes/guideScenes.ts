import type { Today } from '@/kit/calendar/calendar';

import { lines } from '../lines';
import {
  bobi,
  callOut,
  ela,
  face,
  near,
  say,
  type Scene,
  show,
  sound,
  type Step,
  wait,
  waitToBeFound,
  walk,
} from '../player/steps';
import { remarksOn } from './greetings';

// The tree stands in front of whoever is a little above its foot.
const BESIDE_TREE = near('tree', 0.03, 78);
const BEHIND_TREE = near('tree', 0.03, 32);

function peek(): Step[] {
  return [
    walk('ela', BEHIND_TREE),
    ela('hideEyes'),
    bobi('tilt'),
    callOut(lines.peekWhere),
    waitToBeFound(3200),
    walk('ela', BESIDE_TREE, { run: true }),
    ela('peekaboo'),
    bobi('wag'),
    sound('twinkle'),
    callOut(lines.peekHere, lines.peekSee),
    wait(2400),
  ];
}

/** Games go on when their guide is touched again. Any other touch ends them. */
export const GAMES = {
  peekaboo: [say(lines.peekHide), walk('ela', BESIDE_TREE), face('bobi', 'tree'), ...peek(), ...peek()],
  bobiHides: [
    say(lines.hideGo),
    ela('hideEyes'),
    walk('bobi', near('tree', -0.01, 30), { run: true }),
    bobi('hide'),
    sound('leaves'),
    wait(1400),
    face('ela', 'tree'),
    ela('talk'),
    callOut(lines.hideWhere),
    waitToBeFound(5000),
    walk('bobi', near('tree', -0.2, 60), { run: true }),
    bobi('jump'),
    ela('clap'),
    sound('bark'),
    callOut(lines.hideFound),
    wait(2200),
  ],
  fingerRhyme: [
    bobi('tilt'),
    ela('rhymeOpen'),
    callOut(lines.rhymeWake),
    wait(3300),
    ela('rhymeWiggle'),
    bobi('paw'),
    callOut(lines.rhymeDance),
    wait(3000),
    ela('rhymeClose'),
    bobi('stretch'),
    callOut(lines.rhymeCurl),
    wait(3300),
    bobi('sleep'),
    callOut(lines.rhymeSleep),
    wait(3400),
  ],
} satisfies Record<string, Scene>;

/** A touch on a guide plays the next of their scenes, in this order. */
export const ELA_SCENES: Record<string, Scene> = {
  elaWaves: [ela('wave'), say(lines.elaHello), wait(2200)],
  elaGiggles: [ela('giggle'), sound('twinkle'), say(lines.elaTickle), wait(2200)],
  peekaboo: GAMES.peekaboo,
  elaClaps: [ela('clap'), bobi('wag'), say(lines.elaClap), wait(2400)],
  elaJumps: [ela('jump'), sound('hop'), say(lines.elaJump, lines.elaBoots), wait(2200)],
  fingerRhyme: GAMES.fingerRhyme,
  elaPats: [
    say(lines.elaPat),

    walk('ela', 'bobi'),
    ela('pat'),
    bobi('pant'),
    show('hearts', near('bobi', 1)),
    wait(2600),
  ],
  elaPoints: [face('ela', 'tree'), ela('point'), sound('leaves'), say(lines.elaTree), wait(2200)],
  elaYawns: [ela('yawn'), bobi('stretch'), wait(1500), say(lines.elaYawn), wait(1000)],
};

export const BOBI_SCENES: Record<string, Scene> = {
  bobiBarks: [bobi('bark'), sound('dog'), wait(1100), bobi('wag'), say(lines.bobiBark), wait(1400)],
  bobiWavesPaw: [bobi('paw'), say(lines.bobiPaw), wait(2400)],
  bobiHides: GAMES.bobiHides,
  bobiPants: [bobi('pant'), sound('pant'), wait(1400), bobi('wag'), say(lines.bobiWag), wait(1400)],
  bobiDigs: [bobi('dig'), sound('rake'), show('soil', near('bobi', 0, 26)), say(lines.bobiDig), wait(2400)],
  bobiListens: [bobi('tilt'), sound('bird'), wait(900), say(lines.bobiListen, lines.bobiEars), wait(1600)],
  bobiSniffs: [bobi('sniff'), say(lines.bobiSniff), wait(2400)],
  bobiStretches: [bobi('stretch'), say(lines.bobiStretch), wait(2400)],
};

export const STROKING: Scene = [
  bobi('roll'),
  ela('giggle'),
  sound('pant'),
  say(lines.bobiTummy, lines.bobiRoll),
  wait(2800),
];

export function stroll(today: Today): Scene {
  const onWalking = [lines.walkComing, lines.walkSteps, lines.walkPaws, lines.walkAlong, lines.walkLove];
  return [{ do: 'stroll' }, say(...onWalking, ...remarksOn(today), lines.backAir, lines.backWhere)];
}
