import type { Season, Today } from '@/kit/calendar/calendar';
import type { BobiPose, ElaPose, Facing } from '@/kit/guides/poses';
import type { Effect } from '@/kit/sound/library';
import type { Line, Speaker } from '@/kit/voice/line';
import type { Point } from '@/utils/geometry';

import type { Overlay } from '../art/overlays';
import type { Bed, Crop } from '../bed';
import { footOf, type GardenLayout, type Prop, type Toy } from '../layout';
import type { Motion } from '../motions';
import { pairSpotsNear } from '../standing';
import { NOTHING_SAID, type Talk } from './speech';
import type { Scene } from './steps';

const SEASON_TOYS = { spring: 'kite', summer: 'bubbles', autumn: 'rake', winter: 'snowball' } as const;
export type SeasonToy = (typeof SEASON_TOYS)[Season];

export const GUIDES = ['ela', 'bobi'] as const;
export const CARRIED = ['ball', 'can', 'toy', 'crop'] as const;
export type Carried = Toy | 'crop';

/** All that can leave its place. */
export const PIECES = [...CARRIED, 'bird'] as const;
export type Piece = (typeof PIECES)[number];

/** What a touch or a scene can be about. `lawn` is the point of it that was touched last. */
export type Subject = Speaker | Prop | Carried | 'lawn';

export type Hat = 'flower' | 'snow';

/** All that the player is told and never changes. */
export type World = Today & {
  readonly layout: GardenLayout;
  /** Reduce motion is on. */
  readonly calm: boolean;
  readonly now: number;
};

/** A straight journey of a foot, which began at `since`. */
export type Trip = { readonly from: Point; readonly to: Point; readonly since: number; readonly ms: number };

export type GuideState<Pose = ElaPose | BobiPose> = {
  readonly trip: Trip;
  /** `null` once they have arrived. */
  readonly gait: 'walk' | 'run' | null;
  readonly pose: Pose | null;
  readonly poseUntil: number;
  readonly facing: Facing;
  readonly facingOnArrival: Facing;
  readonly hat: Hat | null;
};

export type PieceState = {
  readonly trip: Trip;
  readonly place: 'home' | 'away' | 'gone' | 'finger' | Speaker;
  readonly facing: Facing;
  readonly arc: boolean;
  readonly tilt: number;
};

export type Stirring = { readonly motion: Motion; readonly since: number; readonly until: number };

export type Shown = {
  readonly key: number;
  readonly overlay: Overlay;
  readonly at: Point;
  /** Ela's hand, for the kite's string. */
  readonly hand: Point;
  readonly facing: Facing;
  readonly until: number;
};

export type Playing = {
  readonly name: string;
  readonly subject: Subject | null;
  /** Until then, more touches on the subject do not begin a new scene. */
  readonly holdsUntil: number;
  /** The piece that the scene needs, which is not put away as it begins. */
  readonly uses: Carried | null;
  readonly steps: Scene;
  readonly nextAt: number;
  readonly seeking: boolean;
};

export type GardenState = {
  readonly ela: GuideState<ElaPose>;
  readonly bobi: GuideState<BobiPose>;
  readonly pieces: Readonly<Record<Piece, PieceState>>;
  /** What Ela has, or is on her way to get, until the child shows where it should go. */
  readonly chosen: Carried | null;
  /** The crop that is out of the bed. The bed is resown only once it has been given, so none is ever lost. */
  readonly picked: Crop | null;
  readonly bed: Bed;
  readonly lawnSpot: Point;
  readonly stirring: Readonly<Partial<Record<Prop | Carried, Stirring>>>;
  readonly shown: readonly Shown[];
  readonly shownCount: number;
  readonly weather: { readonly kind: 'rain' | 'rainbow'; readonly until: number } | null;
  readonly playing: Playing | null;
  /** How often each subject has been touched, which picks its next scene. */
  readonly turns: Readonly<Partial<Record<string, number>>>;
  readonly talk: Talk;
  /** Sounds that are due. Whoever plays them empties the list. */
  readonly due: readonly (Line | Effect)[];
};

export function stillAt(spot: Point): Trip {
  return { from: spot, to: spot, since: 0, ms: 0 };
}

export function homeOf(layout: GardenLayout, piece: Piece): Point {
  return footOf(layout[piece === 'crop' ? 'bed' : piece]);
}

export function pieceAtHome(layout: GardenLayout, piece: Piece): PieceState {
  return { trip: stillAt(homeOf(layout, piece)), place: 'home', facing: 'right', arc: false, tilt: 0 };
}

/** Everyone and everything in its first place. What `before` had grown, worn and said is kept. */
export function restingGarden(layout: GardenLayout, bed: Bed, before?: GardenState): GardenState {
  const spots = pairSpotsNear(layout, layout.meetingPoint);
  const standing = (who: Speaker): GuideState<never> => ({
    trip: stillAt(spots[who]),
    gait: null,
    pose: null,
    poseUntil: Infinity,
    facing: 'right',
    facingOnArrival: 'right',
    hat: before?.[who].hat === 'flower' ? 'flower' : null,
  });
  const pieces = Object.fromEntries(PIECES.map((piece) => [piece, pieceAtHome(layout, piece)]));
  return {
    ela: standing('ela'),
    bobi: standing('bobi'),
    pieces: pieces as GardenState['pieces'],
    chosen: null,
    picked: null,
    bed,
    lawnSpot: layout.meetingPoint,
    stirring: {},
    shown: [],
    shownCount: 0,
    weather: null,
    playing: null,
    turns: before?.turns ?? {},
    talk: before?.talk ?? NOTHING_SAID,
    due: [],
  };
}

export function carriedBy(state: GardenState, who: Speaker): Carried | undefined {
  return CARRIED.find((piece) => state.pieces[piece].place === who);
}

type CarriedNames = {
  readonly ball: 'ball';
  readonly can: 'can';
  readonly toy: SeasonToy;
  readonly crop: Crop;
};

/** What each carried piece is today. */
export function namesOf({ picked, bed }: Pick<GardenState, 'picked' | 'bed'>, season: Season): CarriedNames {
  return { ball: 'ball', can: 'can', toy: SEASON_TOYS[season], crop: picked ?? bed.crop };
}
