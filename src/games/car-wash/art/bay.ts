import { type Art, art, type Box, COLORS, FAMILIES, oval, repeat, shape, slab, type Stage } from '@/kit/pure';

const STRIPES = 9;

/** A forecourt, and a striped awning on two posts around the car. */
export function drawBay({ width, height, safe }: Stage, car: Box): Art {
  const unit = car.width / 320;
  const ground = car.y + car.height - 26 * unit;
  const top = Math.max(safe.y + 8, car.y - 84 * unit);
  const [left, span] = [car.x + 6 * unit, car.width - 12 * unit];
  const stripe = span / STRIPES;
  const { green, blue } = FAMILIES;
  const flap = (index: number): string =>
    shape(
      `M${left + index * stripe} ${top + 6 * unit}h${stripe}v${20 * unit}a${stripe / 2} ${stripe / 2.6} 0 0 1 ${-stripe} 0z`,
      index % 2 === 0 ? green.base : COLORS.card,
    );
  const post = (x: number): string => slab(x, top + 8 * unit, 9 * unit, ground - top, 4 * unit, '#A9D6B1');
  return art(
    [0, 0, width, height],
    slab(left + 12 * unit, top + 12 * unit, span - 24 * unit, ground - top, 0, '#F5FBF4'),
    slab(0, ground, width, height - ground, 0, '#E9E0D0'),
    post(left + 6 * unit),
    post(left + span - 15 * unit),
    oval(car.x + car.width / 2, ground + 26 * unit, car.width * 0.53, 15 * unit, blue.tint),
    repeat(STRIPES, flap),
    slab(left - 4 * unit, top, span + 8 * unit, 10 * unit, 5 * unit, green.deep),
  );
}
