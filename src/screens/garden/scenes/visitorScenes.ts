import type { Effect } from '@/kit/sound/library';
import type { Visitor } from '@/kit/visitors/names';

import type { Toy } from '../layout';
import type { Motion } from '../motions';
import { bobi, ela, near, say, type Scene, send, show, sound, stir, wait, walk } from '../player/steps';
import { visitorLines } from '../visitorLines';

/** Each visitor's sound, and how it moves for each toy. */
export const MANNERS: Record<Visitor, Record<Toy, Motion> & { readonly sound: Effect }> = {
  hedgehog: { sound: 'peep', ball: 'nudge', can: 'bob', toy: 'sway' },
  stork: { sound: 'flip', ball: 'nudge', can: 'shake', toy: 'dance' },
  cat: { sound: 'cat', ball: 'nudge', can: 'leap', toy: 'hop' },
  tortoise: { sound: 'peep', ball: 'grow', can: 'bob', toy: 'sway' },
  butterfly: { sound: 'twinkle', ball: 'flutter', can: 'bob', toy: 'dance' },
  rabbit: { sound: 'hop', ball: 'leap', can: 'shake', toy: 'hop' },
  frog: { sound: 'frog', ball: 'leap', can: 'dance', toy: 'bob' },
  squirrel: { sound: 'peep', ball: 'hop', can: 'shake', toy: 'dance' },
};

export function visitorScenes(visitor: Visitor): Record<string, Scene> {
  return {
    elaGreetsVisitor: [
      say(visitorLines[`${visitor}Name`]),

      walk('ela', 'visitor'),
      ela('kneel'),
      stir('visitor', MANNERS[visitor].toy),
      show('hearts', near('visitor', 0.9)),
      wait(2600),
    ],
    bobiGreetsVisitor: [
      say(visitorLines[`${visitor}Fact`]),

      walk('bobi', 'visitor'),
      bobi('sniff'),
      wait(900),
      stir('visitor', 'hop'),
      bobi('paw'),
      wait(2200),
    ],
  };
}

export function visitorAnswer(visitor: Visitor, toy: Toy): Scene {
  const answers = {
    ball: [
      say(visitorLines[`${visitor}Ball`]),
      wait(600),
      sound('bounce'),
      send('ball', near('visitor', 0, 120), { ms: 1200, arc: true }),
    ],
    can: [say(visitorLines[`${visitor}Can`]), wait(600), show('spray', near('visitor', 0.4))],
    toy: [say(visitorLines[`${visitor}Toy`]), wait(600), show('hearts', near('visitor', 0.9))],
  };
  return [
    wait(300),
    stir('visitor', MANNERS[visitor][toy]),
    sound(MANNERS[visitor].sound),
    ...answers[toy],
    wait(2200),
  ];
}
