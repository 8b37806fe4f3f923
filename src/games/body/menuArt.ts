import { art, circlePath, COLORS, dot, FAMILIES, group, stroke } from '@/kit/pure';

import { drawFigure } from './figure';

const FIGURE = drawFigure();

/** What is drawn, seen through a round window on a white ground. */
function inCircle(id: string, x: number, y: number, radius: number, drawn: string): string {
  const clip = `<clipPath id="${id}"><path d="${circlePath(x, y, radius)}"/></clipPath>`;
  return `${clip}${dot(x, y, radius, COLORS.card)}<g clip-path="url(#${id})">${drawn}</g>`;
}

export const ELA_IN_A_CIRCLE = art([-116, -20, 232, 232], inCircle('body-portrait', 0, 96, 116, FIGURE));

/** The whole of Ela, with her hand enlarged where it is, so that her arm runs on into the lens. */
export const LENS_OVER_HAND = art(
  [-136, -12, 364, 364],
  FIGURE,
  stroke('M172 280l36 48', '#A9744B', 26),
  inCircle('body-lens', 130, 224, 68, group('translate(130 224) scale(1.9) translate(-106 -209)', FIGURE)),
  stroke(circlePath(130, 224, 68), FAMILIES.green.deep, 14),
);
