import { type Art, circlePath, COLORS, dot, group, oval, shape, slab, softShape, stroke } from '@/kit/pure';

import { type Car, CAR_BOX } from '../cars';

const SIDE = 'M14 112q0-32 36-32H246q60 2 60 44v16q0 14-14 14H28q-14 0-14-14z';
const MUD = '#8F6238';
const WET_MUD = '#74492A';

function wheel(x: number): string {
  return dot(x, 146, 30, '#5E5560') + dot(x, 146, 17, '#F3EDE4') + dot(x, 146, 7, '#C9BFB4');
}

export function drawCar({ paint, cabin, windows }: Car): Art {
  const shapes = [
    oval(160, 173, 150, 7, COLORS.ink, 0.12),
    shape(cabin, paint.base),
    shape(SIDE, paint.base),
    shape('M14 132H306v8q0 14-14 14H28q-14 0-14-14z', paint.deep),
    softShape(windows, '#DDF2FB', 5),
    shape('M46 154a38 42 0 1 1 76 0zM194 154a38 42 0 1 1 76 0z', paint.deep),
    stroke('M162 96h16', paint.deep, 5),
    slab(10, 102, 12, 20, 5, '#FFE9B8'),
    slab(4, 136, 30, 14, 7, '#F3EDE4'),
    slab(286, 136, 30, 14, 7, '#F3EDE4'),
    dot(279, 103, 11, COLORS.card),
    dot(281, 103, 6.5, COLORS.ink),
    dot(283, 100.5, 2.2, COLORS.card),
    stroke('M281 122q11 10 23 1', COLORS.ink, 3),
    wheel(84),
    wheel(232),
  ];
  return { box: CAR_BOX, markup: shapes.join('') };
}

/** A splash that has landed, with the drops that flew on from it. */
function splash(x: number, y: number, size: number): string {
  const outline =
    'M-24 3q-6-8 3-9q8 0 7-7q1-9 9-3q6 5 11-1q8-6 9 3q0 5 8 5q10 3 2 9q-6 3-2 9q2 9-7 4q-6-3-10 3q-6 7-9-1q-2-5-10-2q-11 2-7-5q0-3-4-5z';
  const drops = circlePath(-32, -10, 3) + circlePath(31, -14, 2.4) + circlePath(-27, 18, 2);
  return group(`translate(${x} ${y}) rotate(${x}) scale(${size})`, shape(outline + drops, MUD, 0.92));
}

/** Mud thrown up from the wheels and splashed above them. It is clipped to the body, and leaves the face clean. */
export function drawMud({ cabin, patches }: Car): Art {
  const thrownUp =
    'M0 104q12-14 22-4t17-3q3-17 11-13t4 17q5 9 13-1q8-12 15-2t16 1q9-13 14-7t1 16q4 10 14 7q11-6 18 3t17 1q8-8 16-2t12-6q-1-18 7-17t7 12q7 6 14-3t15 0t12 8q12-2 11 10q0 12 12 15t18 4t30 2V160H0z';
  const caked =
    'M0 132q14-9 26-1t20-3q10-18 38-18t42 24q10 7 20 1t22 1t24-3q10-23 40-23t42 30q16 5 46 4V160H0z';
  const [first = CAR_BOX] = patches;
  const specks = [
    [30, 88],
    [92, 88],
    [130, 97],
    [152, 104],
    [176, 92],
    [240, 90],
    [262, 108],
  ] as const;
  const onBody = [
    shape(thrownUp, MUD, 0.94),
    shape(caked, WET_MUD),
    splash(first.x + 14, first.y + 14, 0.95),
    splash(210, 72, 0.7),
    shape(specks.map(([x, y], index) => circlePath(x, y, 2 + (index % 3))).join(''), MUD),
  ];
  const muddyWheel = (x: number): string =>
    wheel(x) + stroke(`M${x - 23} 153a24 24 0 0 0 40 10M${x - 8} 124a24 24 0 0 1 22 3`, MUD, 9);
  const body = `<clipPath id="body"><path d="${SIDE}"/><path d="${cabin}"/></clipPath>`;
  return {
    box: CAR_BOX,
    markup: `${body}<g clip-path="url(#body)">${onBody.join('')}</g>${muddyWheel(84)}${muddyWheel(232)}`,
  };
}
