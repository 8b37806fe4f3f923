import { dot, group, mirrored, oval, ovalOutline, shape, slab, softShape, stroke } from '@/kit/pure';

const SKIN = '#F7CFAE';
const SKIN_SHADE = '#E3A67C';
const HAIR = '#6B4231';
const HAIR_SHINE = '#8A5A44';
const DARK = '#4A3A30';
const CORAL = '#F08A7A';
const YELLOW = '#F6CB5B';
const YELLOW_SHADE = '#E5B23C';
const BLOUSE = '#FFFBF2';
const BLOUSE_SHADE = '#E2D1B3';

/** The outlines that are both drawn and touched, in the head's own units. One of a pair is the one on the right. */
export const HEAD = {
  bun: ovalOutline(65, -132, 29),
  backHair: 'M-76 -64C-92 -176 92 -176 76 -64Q76 -56 68 -52L-68 -52Q-76 -56 -76 -64Z',
  ear: ovalOutline(74, -44, 15, 17),
  face: 'M-68 -68C-68 -140 68 -140 68 -68C72 -16 40 8 0 8C-40 8 -72 -16 -68 -68Z',
  fringe: 'M-76 -64C-80 -160 80 -160 76 -64Q37 -78 20 -112Q-8 -76 -76 -64Z',
} as const;

/** The same for the body, which stands from y = 0 to 340. */
export const BODY = {
  sleeve: 'M22 138Q42 136 54 147L66 161Q58 176 45 181L28 168Z',
  arm: 'M58 156Q78 178 100 194L87 211Q62 196 44 175Z',
  trunk: 'M-28 139Q0 133 28 139Q38 176 45 222Q0 232 -45 222Q-38 176 -28 139Z',
  shorts: 'M-45 220L45 220L49 256Q27 263 5 258L0 246L-5 258Q-27 263 -49 256Z',
  leg: 'M10 250L43 250Q44 284 37 314L15 314Q9 284 10 250Z',
  foot: 'M15 306L37 306Q41 315 54 319Q68 324 64 332Q60 338 44 338L20 338Q9 337 12 324Z',
} as const;

export const HEAD_ON_BODY = { y: 128, scale: 0.78 } as const;

export function drawHead(): string {
  return [
    mirrored(shape(HEAD.bun, HAIR), stroke('M66-150q14 2 18 15', HAIR_SHINE, 4)),
    shape(HEAD.backHair, HAIR),
    mirrored(
      stroke('M71-114q-10-15-26-23', CORAL, 10),
      shape(HEAD.ear, SKIN),
      stroke('M73-51q9-3 9 6q0 7-6 9', SKIN_SHADE, 3),
    ),
    shape(HEAD.face, SKIN),
    shape(HEAD.fringe, HAIR),
    stroke('M-46-114q12-16 32-20M-3-136h5', HAIR_SHINE, 5),
    mirrored(oval(46, -25, 13, 9.5, CORAL, 0.5), oval(31, -54, 9.5, 12, DARK), stroke('M39-59l5-3', DARK, 3)),
    dot(33.5, -58.5, 3.6, '#FFFFFF') + dot(-28.5, -58.5, 3.6, '#FFFFFF'),
    oval(0, -39, 7.5, 6, '#EBAE86') + oval(-1.5, -41, 3, 1.8, '#FBE0C8'),
    softShape('M-15-20q15 4 30 0q-2 17-15 17t-15-17z', '#9B4440', 3),
    shape('M-9-6q9-10 18 0q-9 7-18 0z', '#F592AE'),
  ].join('');
}

/** Open and facing us, with the wrist at the origin, the fingers downward and the thumb on the right. */
function drawHand(): string {
  const lines = [
    ['M0 13v1', 26],
    ['M7 9l13 7', 9],
    ['M7 19l5 14', 8],
    ['M1.5 20l1 17', 8],
    ['M-4 20l-3 15', 8],
    ['M-8 17l-7 11', 7.5],
  ] as const;
  const pass = (colour: string, rim: number): string =>
    lines.map(([path, width]) => stroke(path, colour, width + rim)).join('');
  return pass(SKIN_SHADE, 2.4) + pass(SKIN, 0) + stroke('M-4 14q4 4 8-1', SKIN_SHADE, 1.6);
}

function skin(outline: string): string {
  return softShape(outline, SKIN_SHADE, 2.4) + shape(outline, SKIN);
}

function drawLeg(): string {
  return [
    skin(BODY.leg),
    skin(BODY.foot),
    shape('M15 300h22v12h-22z', SKIN),
    stroke(
      'M21 280q5 4 11 0M40 338q3-3 2-6M48 337.5q3-3 1.5-7M55 336q3-3 1-7M60 334q2-3 0-7',
      SKIN_SHADE,
      1.8,
    ),
  ].join('');
}

/** Ela barefoot, in her dungarees, with her arms held out so that each part stands clear of the next. */
export function drawFigure(): string {
  return [
    oval(0, 337, 88, 8, '#4A5A3C', 0.14),
    mirrored(
      drawLeg(),
      skin(BODY.arm),
      group('translate(91 200) rotate(-50) scale(1.1)', drawHand()),
      stroke('M84 194l10 9', SKIN, 19),
      softShape(BODY.sleeve, BLOUSE_SHADE, 3),
    ),
    softShape(BODY.trunk, BLOUSE_SHADE, 3),
    shape(BODY.trunk, BLOUSE),
    mirrored(shape(BODY.sleeve, BLOUSE)),
    softShape(BODY.shorts, YELLOW, 3),
    mirrored(stroke('M6 257q21 5 42-2', YELLOW_SHADE, 5), stroke('M20 140v26', YELLOW, 9)),
    softShape('M-27 163H27Q30 184 40 191L45 224H-45L-40 191Q-30 184-27 163Z', YELLOW, 3),
    mirrored(dot(20, 169, 3.4, BLOUSE)),
    softShape('M-14 185h28v12q0 14-14 14t-14-14z', BLOUSE, 3),
    shape('M0 205c-14-9-6-18 0-11c6-7 14 2 0 11z', CORAL),
    slab(-11, 126, 22, 19, 9, SKIN_SHADE),
    group(`translate(0 ${HEAD_ON_BODY.y}) scale(${HEAD_ON_BODY.scale})`, drawHead()),
  ].join('');
}
