import {
  type Art,
  art,
  type Box,
  COLORS,
  dot,
  group,
  mirrored,
  oval,
  type Size,
  slab,
  stroke,
} from '@/kit/pure';

const WOOD = { face: '#FFFDF8', edge: '#E6D6BC' };
/** The cracks that have a black key on a real piano. */
const SHARPS = [1, 2, 4, 5, 6];

export function drawCase({ width, height }: Size, unit: number): Art {
  return art(
    [0, 0, width, height + 6],
    slab(0, 6, width, height, 24 * unit, WOOD.edge),
    slab(0, 0, width, height, 24 * unit, WOOD.face),
  );
}

/** Only for the look of a piano: a touch on one plays the key beneath it. */
export function drawSharps({ width, height }: Size, key: Box): Art {
  const [wide, long] = [key.width * 0.42, height * 0.34];
  const sharp = (crack: number): string => {
    const x = crack * key.width - wide / 2;
    return (
      slab(x, 0, wide, long, wide * 0.3, '#55463A') + slab(x, 0, wide, long - 7, wide * 0.3, COLORS.quietInk)
    );
  };
  return art([0, 0, width, height], ...SHARPS.map(sharp));
}

/** Each key has a small face, which sings while the key is down. */
export function drawKey({ width, height }: Size, paint: { base: string; deep: string }, down: boolean): Art {
  const side = Math.min(width, height);
  const [gap, lip, corner] = [side * 0.035, side * 0.1, side * 0.22];
  const sunk = down ? lip * 0.8 : 0;
  const eyes = down
    ? stroke('M8-5q5-7 10 0', COLORS.ink, 3)
    : dot(13, -7, 4, COLORS.ink) + dot(14, -8.4, 1.3, COLORS.card);
  const mouth = down ? oval(0, 8, 6, 8, COLORS.ink) : stroke('M-7 5q7 8 14 0', COLORS.ink, 3);
  const faceY = height > width ? height - side * 0.62 : (height - lip) / 2;
  return art(
    [0, 0, width, height],
    slab(gap, gap + sunk, width - 2 * gap, height - 2 * gap - sunk, corner, paint.deep),
    slab(gap, gap + sunk, width - 2 * gap, height - 2 * gap - lip, corner, paint.base),
    group(
      `translate(${width / 2} ${faceY + sunk}) scale(${side / 80})`,
      mirrored(eyes, oval(21, 4, 5.5, 4, COLORS.card, 0.4)),
      mouth,
    ),
  );
}

export function drawNote(colour: string): Art {
  const note = (paint: string, swell: number): string =>
    oval(-7, 14, 10 + swell, 8 + swell, paint) + stroke('M.5 13V-20q3 10 14 13', paint, 5 + 2 * swell);
  return art([-26, -26, 52, 52], note(COLORS.card, 2.5), note(colour, 0));
}
