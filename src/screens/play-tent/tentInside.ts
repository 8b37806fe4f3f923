import { FAMILIES } from '@/constants/colors';
import { type Art, art, dot, group, oval, repeat, shape, slab, softShape, stroke } from '@/utils/art';
import type { Size } from '@/utils/geometry';

const FLAG_COLOURS = Object.values(FAMILIES).map(({ base }) => base);

/** Striped canvas rising to the tent's peak, bunting, and a round rug. */
export function drawTentInside({ width, height }: Size, unit: number): Art {
  const floor = height * 0.78;
  const middle = width / 2;
  const stripes = 13;
  const stripe = (index: number): string => {
    const [left, right] = [index, index + 1].map((edge) => (edge / stripes - 0.5) * width * 1.5) as [
      number,
      number,
    ];
    const side = (x: number): string => `${middle + x * 0.95} ${floor * 0.3}`;
    const path = `M${middle + left * 0.62} 0Q${side(left)} ${middle + left} ${floor}H${middle + right}Q${side(right)} ${middle + right * 0.62} 0z`;
    return index % 2 === 0 ? shape(path, '#F9D3C8') : '';
  };
  const flags = Math.round(width / (34 * unit));
  const sag = (along: number): number => unit * (2 + 13 * Math.abs(Math.sin(along * Math.PI * 3)));
  const flag = (index: number): string => {
    const along = (index + 0.5) / flags;
    const colour = FLAG_COLOURS[index % FLAG_COLOURS.length] ?? FAMILIES.coral.base;
    const turn = ((sag(along + 0.01) - sag(along - 0.01)) / (width * 0.02)) * 57;
    return group(
      `translate(${along * width} ${sag(along)}) rotate(${turn}) scale(${unit})`,
      softShape('M-9 1h18l-9 17z', colour, 2),
    );
  };
  return art(
    [0, 0, width, height],
    slab(0, 0, width, height, 0, '#FFF3E2'),
    repeat(stripes, stripe),
    shape(`M0 ${floor}Q${middle} ${floor - 26 * unit} ${width} ${floor}V${height}H0z`, '#F0DAB4'),
    oval(middle, height * 0.94, width * 0.4, height * 0.13, '#B9DCEE'),
    oval(middle, height * 0.94, width * 0.34, height * 0.1, '#D5EBF5'),
    repeat(9, (index) => dot(middle + (index - 4) * width * 0.07, height * 0.985, 2.5 * unit, '#FFFFFF')),
    stroke(
      `M0 ${sag(0)}${repeat(60, (index) => `L${((index + 1) / 60) * width} ${sag((index + 1) / 60)}`)}`,
      '#C9A27C',
      1.5 * unit,
    ),
    repeat(flags, flag),
  );
}
