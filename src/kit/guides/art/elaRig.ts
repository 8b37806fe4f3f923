import { art, type Art, group } from '@/utils/art';

import { movedBy } from '../../motion/moves';
import { bone, type Face, type Posture, type Rig, type Stances } from '../rig';
import { type Arm, armBone } from './elaArm';
import { clothesFor, inShade } from './elaClothes';
import { elaHead, type View } from './elaHead';
import { fitted, groundShadow } from './features';

/** Where the middle of a carried thing is from her near palm, how large it is, and how far it is tipped. */
type Grip = { readonly x: number; readonly y: number; readonly size?: number; readonly tip?: number };

const BESIDE_HAND: Grip = { x: 22, y: 10 };
const CARRIED_SIZE = 84;

export type ElaPlan = {
  readonly view: View;
  /** Keeps a pose out of its view's frame, where each bone that it moves would be a joint in all the others. */
  readonly frame?: string;
  /** The near arm is on the side she faces, or toward the reader when she is side-on. */
  readonly near: Arm;
  readonly far: Arm;
  readonly face: Face;
  readonly bounds: Posture['bounds'];
  readonly grip?: Grip;
  /** Drawn behind her head, about her waist. */
  readonly prop?: Art;

  readonly stances?: Stances;
  /** How far the bones go from their stances, by `movedBy`. */
  readonly swing?: Posture['swing'];
};

/** Turned back by the arm's own angles, so that it is upright however she holds it. */
function inHand(thing: Art, { near, grip = BESIDE_HAND }: ElaPlan): Art {
  const turn = -(near.atShoulder + near.atElbow);
  const [sin, cos] = [Math.sin((turn * Math.PI) / 180), Math.cos((turn * Math.PI) / 180)];
  const centre = { x: Math.round(grip.x * cos - grip.y * sin), y: Math.round(grip.x * sin + grip.y * cos) };
  return fitted(thing, centre, grip.size ?? CARRIED_SIZE, turn + (grip.tip ?? 0));
}

function rigOf(plan: ElaPlan): Rig {
  const { view, prop } = plan;
  const front = view === 'front';
  return (face, extras) => {
    const clothes = clothesFor(extras.outfit);
    const held = extras.carrying && inHand(extras.carrying, plan);
    const leg = art([-20, -14, 54, 100], clothes.leg);
    const farLeg = front
      ? art([-34, -14, 54, 100], group('scale(-1 1)', clothes.leg))
      : { ...leg, markup: inShade(leg.markup) };
    const legs = [bone('farLeg', front ? -21 : 0, -82, farLeg), bone('nearLeg', front ? 21 : 0, -82, leg)];
    const torso = art([-70, -118, 140, 142], clothes.torso(view));
    const head = elaHead(view, front ? 0 : -6, front ? -96 : -93, face, extras);
    const far = armBone('far', front ? -37 : 10, -78, { arm: plan.far, clothes, flip: -1 });
    const near = armBone('near', front ? 37 : -8, front ? -78 : -74, {
      arm: plan.near,
      clothes,
      held,
      flip: front ? 1 : -1,
    });
    const upper = front ? [torso, head, far, near] : [far, torso, head, near];
    const waist = bone('waist', 0, -76, bone('breath', 0, 0, ...(prop ? [prop] : []), ...upper));
    return [bone('feet', 0, 0, groundShadow(0, 72), bone('body', 0, 0, ...legs, waist))];
  };
}

function shifted(stances: Stances, by: Stances = {}): Stances {
  return Object.fromEntries(
    Object.entries(by).map(([name, stance]) => [name, movedBy(stances[name], stance)]),
  );
}

export function elaPosture(plan: ElaPlan): Posture {
  const { view, near, far, face, bounds, swing } = plan;
  // From the front, her far arm is the near one in a mirror.
  const flip = view === 'front' ? -1 : 1;
  const limbs: Stances = {
    nearArm: { rotate: near.atShoulder },
    nearForearm: { rotate: near.atElbow },
    farArm: { rotate: far.atShoulder * flip },
    farForearm: { rotate: far.atElbow * flip },
  };
  const stances = { ...limbs, ...shifted(limbs, plan.stances) };
  return {
    // An arm cannot ease to another length without coming apart at the elbow.
    frame: [plan.frame ?? view, near.upper, near.fore, far.upper, far.fore].join(),
    rig: rigOf(plan),
    face,
    bounds,
    stances,
    swing: swing && { ms: swing.ms, stances: shifted(stances, swing.stances) },
  };
}
