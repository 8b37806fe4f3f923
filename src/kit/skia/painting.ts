import { type Art, shape, stroke } from '@/utils/art';
import type { Box, Point } from '@/utils/geometry';

/** Colours spread evenly along a line, or outward from a centre. */
export type Gradient = { readonly colours: readonly string[] } & (
  { readonly from: Point; readonly to: Point } | { readonly centre: Point; readonly radius: number }
);

/** An SVG path, filled, or with `lineWidth` drawn as a round-ended line. Colours are `#RRGGBB` or `#RRGGBBAA`. */
export type Mark = {
  readonly path: string;
  readonly paint: string | Gradient;
  readonly lineWidth?: number;
  readonly opacity?: number;
};

/** Marks from back to front, within a view box. */
export type Painting = { readonly box: Box; readonly marks: readonly Mark[] };

export type PaintingProps = { readonly painting: Painting; readonly box: Box };

function gradientMarkup(gradient: Gradient, id: string): string {
  const stops = gradient.colours.map((colour, index, all) => {
    const opacity = parseInt(colour.slice(7) || 'FF', 16) / 255;
    return `<stop offset="${index / (all.length - 1)}" stop-color="${colour.slice(0, 7)}" stop-opacity="${opacity}"/>`;
  });
  const [tag, place] =
    'centre' in gradient
      ? ['radialGradient', `cx="${gradient.centre.x}" cy="${gradient.centre.y}" r="${gradient.radius}"`]
      : [
          'linearGradient',
          `x1="${gradient.from.x}" y1="${gradient.from.y}" x2="${gradient.to.x}" y2="${gradient.to.y}"`,
        ];
  return `<defs><${tag} id="${id}" gradientUnits="userSpaceOnUse" ${place}>${stops.join('')}</${tag}></defs>`;
}

/** The same picture as SVG, for thumbnails and for the moments before Skia has loaded. */
export function paintingArt({ box, marks }: Painting): Art {
  const shapes = marks.map(({ path, paint, lineWidth, opacity }, index) => {
    const drawn = (colour: string): string =>
      lineWidth ? stroke(path, colour, lineWidth, opacity) : shape(path, colour, opacity);
    if (typeof paint === 'string') return drawn(paint);
    return gradientMarkup(paint, `mark${index}`) + drawn(`url(#mark${index})`);
  });
  return { box, markup: shapes.join('') };
}
