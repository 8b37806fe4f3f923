import { art, type Art, dot, group, mirrored, oval, shape, softShape, stroke } from '@/utils/art';

import { type Bone, bone, type Extras, type Face, type Rig, type RigPart } from '../rig';
import { frontHead, FUR, FUR_RIM, FUR_SHADE, furry, sideHead, TAN, TAN_SHADE } from './bobiHead';
import { groundShadow } from './features';

const SCARF = '#56A3CC';
const TOES = FUR_RIM;
const PADS = '#F3B3AC';

const TAIL = art(
  [-12, -69, 60, 81],
  stroke('M0 0q34-8 34-44', TAN, 18),
  furry('M25-42q-1-14 7-22q12 8 11 23l-5-3l-4 4l-4-5z'),
);

/** Hangs from the origin, which is at his throat. */
function bandana({ scarf = SCARF }: Extras): string {
  const cloth = softShape('M-35-6h70q-6 28-35 44q-29-16-35-44z', scarf, 5);
  return cloth + dot(0, 28, 3.4, '#fff') + mirrored(dot(14, 16, 3.4, '#fff'));
}

const HAUNCH = 'M16-30c0-34 46-34 46 0q0 26-23 26t-23-26z';

const HAUNCHES_AND_CHEST = [
  group('scale(-1 1)', furry(HAUNCH)),
  shape(HAUNCH, TAN),
  mirrored(furry('M34-8c0-14 38-14 38 1q0 7-8 7h-22q-8 0-8-8z'), stroke('M57-6v5M64-6v4', TOES, 2.6)),
  furry('M-28-104h56q16 44 9 94h-74q-7-50 9-94z'),
  stroke('M0-42v30', FUR_RIM, 4),
].join('');

const FRONT_PAW = [
  furry('M3-14c0-10 36-10 36 5q0 9-10 9h-17q-9 0-9-9z'),
  shape('M3-46h32v34h-32z', FUR),
  stroke('M15-7v6M26-7v6', TOES, 3),
].join('');

function seated(paws: string, ...raised: Bone[]): Rig {
  return (face, extras) => {
    const body = art(
      [-76, -108, 152, 112],
      HAUNCHES_AND_CHEST,
      paws,
      group('translate(0 -92)', bandana(extras)),
    );
    return [
      groundShadow(4, 80),
      bone('tail', 48, -24, TAIL),
      bone('breath', 0, 0, body, frontHead(0, -93, face, extras), ...raised),
    ];
  };
}

export const seatedBobi = seated(mirrored(FRONT_PAW));
export const wavingBobi = seated(FRONT_PAW, raisedPaw('foreleg', -30, -48, false));

const LEG = 'M-14-4q14-12 28 0l-3 46q13 2 13 11q0 7-9 7h-17q-9 0-9-10z';
const LEG_BOUNDS = [-26, -26, 54, 90] as const;
const LEG_TOES = stroke('M10 54v5M17 53v5', TOES, 2.6);
const FAR_LEG = art(LEG_BOUNDS, softShape(LEG, FUR_RIM, 5), shape(LEG, FUR_SHADE), LEG_TOES);
const FORELEG = art(LEG_BOUNDS, furry(LEG), oval(0, -2, 14, 13, FUR), LEG_TOES);
const HIND_LEG = art(LEG_BOUNDS, furry(LEG), oval(0, 2, 22, 26, TAN), LEG_TOES);

const TRUNK = art(
  [-70, -46, 140, 86],
  furry('M-66-2c0-36 40-30 66-30c24 0 34-10 48-8c24 6 22 74-18 76c-24 1-40-6-60-6q-36 0-36-32z'),
  shape('M-40-30q16-3 40-2l14-1c2 30-48 36-54 3z', TAN),
);

const TAIL_BEHIND = { box: { ...TAIL.box, x: -48 }, markup: group('scale(-1 1)', TAIL.markup) };

export function standingBobi(
  face: Face,
  extras: Extras,
  head: typeof sideHead = sideHead,
): readonly RigPart[] {
  const collar = art([-44, -12, 88, 56], bandana(extras));
  return [
    groundShadow(10, 92),
    bone(
      'trunk',
      -10,
      -72,
      bone('farHindLeg', -28, 10, FAR_LEG),
      bone('farForeleg', 46, 10, FAR_LEG),
      bone('tail', -56, -14, TAIL_BEHIND),
      TRUNK,
      bone('hindLeg', -43, 12, HIND_LEG),
      bone('foreleg', 28, 12, FORELEG),
      bone('collar', 48, -24, collar),
      head(50, -26, face, extras),
    ),
  ];
}

/** All that shows when the rest of him is in a bush, or behind something to his right. */
export function hiddenBobi(): readonly RigPart[] {
  const hindLeg = (x: number): string =>
    group(`translate(${x} 0)`, furry('M-15-48h30l-2 30q8 4 6 12q-1 6-9 6h-20q-8 0-9-6q-2-8 6-12z'));
  const rump = art(
    [-56, -128, 112, 132],
    hindLeg(-24),
    hindLeg(24),
    furry('M-48-68c0-72 96-72 96 0c0 26-18 34-48 30c-30 4-48-4-48-30z'),
    mirrored(shape('M12-46h24v20h-24z', FUR), stroke('M19-6v5M29-6v5', TOES, 2.6)),
    shape('M-34-104c16-24 52-24 68 0c-6 30-62 30-68 0z', TAN),
    shape('M47-76c4 22-2 32-12 36c-20-6-14-38 12-36z', TAN),
  );
  return [groundShadow(0, 58), rump, bone('tail', 0, -92, TAIL)];
}

function raisedPaw(name: string, x: number, y: number, far: boolean): Bone {
  const outline = 'M-13 8l1-38c-9-28 33-28 24 0l1 38z';
  const fur = far
    ? softShape(outline, FUR_RIM, 5) + shape(outline, FUR_SHADE)
    : furry(outline) + oval(0, 9, 17, 9, FUR);
  const pads = oval(0, -33, 6, 5, PADS) + dot(0, -44, 2.8, PADS) + mirrored(dot(7, -41, 2.8, PADS));
  return bone(name, x, y, art([-20, -56, 40, 76], fur, pads));
}

const TUMMY = art(
  [-66, -76, 142, 81],
  furry('M-62-34c0-46 134-50 134 0c0 26-26 34-66 34s-68-8-68-34z'),
  shape('M14-1c-2-22 44-34 57-24q-6 24-57 24z', TAN),
  oval(14, -44, 28, 16, '#FBDDD0'),
  dot(22, -44, 2, PADS),
);

export function upturnedBobi(face: Face, extras: Extras): readonly RigPart[] {
  return [
    groundShadow(12, 112),
    bone(
      'trunk',
      32,
      0,
      bone('tail', 62, -16, TAIL),
      raisedPaw('farForeleg', 14, -62, true),
      raisedPaw('farHindLeg', 46, -56, true),
      TUMMY,
      raisedPaw('hindLeg', 58, -42, false),
      raisedPaw('foreleg', -8, -56, false),
      bone('collar', -48, -34, art([-44, -12, 88, 56], bandana(extras))),
      frontHead(-50, -28, face, extras),
    ),
  ];
}

const CURLED_BODY: Art = art(
  [-54, -96, 148, 100],
  furry('M-48-30c0-78 136-84 136-4q0 34-40 34h-66q-30 0-30-30z'),
  shape('M10-90c26-3 48 4 62 20c-16 22-58 12-62-20z', TAN),
  stroke('M70-34c-4-24-40-22-42 4', FUR_RIM, 3.5),
);

const TUCKED_IN = art(
  [-88, -46, 186, 52],
  stroke('M84-32q4 24-40 23', TAN_SHADE, 19),
  stroke('M84-33q4 23-40 22', TAN, 16),
  furry('M46-19q-16-3-26 8q10 12 26 10l-3-5l4-4l-4-4z'),
  furry('M-82-8c0-16 42-16 42 0q0 8-10 8h-22q-10 0-10-8zM-34-8c0-16 42-16 42 0q0 8-10 8h-22q-10 0-10-8z'),
  stroke('M-68-6v5M-57-6v5M-19-6v5M-8-6v5', TOES, 2.6),
);

export function curledBobi(face: Face, extras: Extras): readonly RigPart[] {
  return [
    groundShadow(0, 98),
    bone('breath', 0, 0, CURLED_BODY),
    bone('collar', -2, -44, art([-44, -12, 88, 56], bandana(extras))),
    TUCKED_IN,
    frontHead(-36, -14, face, extras),
  ];
}
