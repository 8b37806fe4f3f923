import type { BobiPose, ElaPose, Line, Move, Outfit as ElaOutfit, Size } from '@/kit/pure';

import type { Effect } from '@/kit';

import type { Act } from '../reactions';

/** Drawn over everything as a step begins, for as long as its move lasts. */
export type Flourish = { readonly markup: string; readonly move: Move };

/** One state of a toy, and what happens as the toy comes to it. Its drawings stand on 0, 0. */
export type Step = {
  readonly look: string;
  readonly line: Line;
  readonly effect: Effect;
  readonly act: Act;
  readonly flourish?: Flourish;
  /** Takes the place of `line` and `flourish` for a doll in boots. */
  readonly inBoots?: { readonly line: Line; readonly flourish: Flourish };
  /** The doll stands on the toy, not beside it. */
  readonly onToy?: boolean;
  /** On the first toy only: drawn over the doll, as a quilt is. The toy goes back to its first step when the doll leaves. */
  readonly cover?: string;
  /** Added to the backdrop, in the scene's own space. */
  readonly scenery?: string;
  readonly stopsWeather?: boolean;
  readonly ela?: ElaPose;
  readonly bobi?: BobiPose;
};

export type Toy = {
  readonly name:
    | 'puddle'
    | 'cloud'
    | 'bed'
    | 'lamp'
    | 'carrots'
    | 'apples'
    | 'snowman'
    | 'fir'
    | 'sandcastle'
    | 'crab'
    | 'cake'
    | 'present'
    | 'heart'
    | 'teddy'
    | 'flower'
    | 'hive';
  /** Its touch area, which stands on its foot. */
  readonly size: Size;
  /** It starts at the first. Each tap goes on to the next, and from the last to the first. */
  readonly steps: readonly [Step, ...Step[]];
  /** The step that the mirror shows. Left out, the first. */
  readonly inMirror?: number;
  readonly seatsBobi?: boolean;
};

/** Where some clothes belong. The backdrop's horizon is y = 0, and it runs on past every edge of any screen. */
export type Outing = {
  readonly welcome: Line;
  readonly backdrop: string;
  /** The sun, a window or the like, around 0, 0. Each layout hangs it where nothing hides it. */
  readonly overhead: string;
  readonly elaWears?: ElaOutfit;
  readonly weather?: 'rain' | 'snow';
  readonly toys: readonly [Toy, Toy];
};

export function stepOf({ steps }: Toy, index: number): Step {
  return steps[index % steps.length] ?? steps[0];
}
