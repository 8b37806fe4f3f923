import {
  type Box,
  circlePath,
  dot,
  dots,
  group,
  oval,
  repeat,
  ringAround,
  shape,
  slab,
  softShape,
  stroke,
} from '@/kit/pure';

import { at, BLUE, BROWN, GREEN, ORANGE, PINK, SOOT, WHITE, YELLOW } from './shapes';

const BRIGHTS = [PINK.deep, YELLOW.base, BLUE.base, GREEN.base, ORANGE.base];

export function bright(index: number): string {
  return BRIGHTS[index % BRIGHTS.length] ?? WHITE;
}

/** A band across the whole scene, from `top` down. */
export function below(top: number, fill: string): string {
  return slab(-800, top, 1600, 900 - top, 0, fill);
}

export function sky(fill: string): string {
  return below(-900, fill);
}

export function hills(far: string, near: string): string {
  return (
    shape('M-800-30Q-600-90-420-36T-60-34T300-40T800-50V900H-800Z', far) +
    shape('M-800 10Q-500-20-240 8T240 4T800 0V900H-800Z', near)
  );
}

/** A wall's skirting board and the floor. */
export function floor(wood: string, seam: string, skirting: string = WHITE): string {
  const boards = repeat(12, (index) => `M-800 ${44 + index * 56}H800`);
  return below(-16, skirting) + below(0, wood) + stroke(boards, seam, 2);
}

/** Spread evenly over the area, with no rows to be seen. */
export function strewn(
  count: number,
  area: Box,
  draw: (x: number, y: number, index: number) => string,
): string {
  return repeat(count, (index) =>
    draw(
      Math.round(area.x + ((index * 0.618) % 1) * area.width),
      Math.round(area.y + (index / count) * area.height),
      index,
    ),
  );
}

export const GROUND: Box = { x: -520, y: 26, width: 1040, height: 600 };
export const SKY_AREA: Box = { x: -520, y: -480, width: 1040, height: 420 };

export function tufts(colour: string): string {
  return stroke(
    strewn(70, GROUND, (x, y) => `M${x - 6} ${y}l-3-7m9 7v-10m6 10l3-7`),
    colour,
    2.6,
  );
}

export function shadow(reach: number): string {
  return oval(0, 2, reach, reach * 0.15, SOOT, 0.1);
}

export function cloud(x: number, y: number, size: number, fill: string): string {
  return group(
    `translate(${x} ${y}) scale(${size})`,
    slab(-38, -6, 76, 24, 12, fill),
    dot(-12, -8, 17, fill),
    dot(12, -3, 14, fill),
  );
}

export function clouds(fill: string): string {
  return (
    cloud(10, -215, 1.1, fill) +
    cloud(90, -335, 1.3, fill) +
    cloud(-350, -140, 1, fill) +
    cloud(480, -150, 0.9, fill)
  );
}

/** Two eyes and a smile, about 24 wide. */
export function smile(x: number, y: number, size: number): string {
  return group(
    `translate(${x} ${y}) scale(${size})`,
    dots(
      [
        { x: -8, y: -3 },
        { x: 8, y: -3 },
      ],
      2.2,
      SOOT,
    ),
    oval(-14, 3, 3.6, 2.6, '#F47C6E', 0.6),
    oval(14, 3, 3.6, 2.6, '#F47C6E', 0.6),
    stroke('M-4 3q4 4 8 0', SOOT, 1.6),
  );
}

export function sun(x: number, y: number): string {
  return dots(ringAround({ x, y }, 12, 42), 5, '#FCE07A') + dot(x, y, 31, YELLOW.base) + smile(x, y + 2, 1.2);
}

export const MOON = shape('M4-26a26 26 0 1 0 21 37a22 22 0 0 1 -21-37Z', '#FBE38A');

export function fir(x: number, y: number): string {
  return at(
    x,
    y,
    slab(-4, -2, 8, 14, 2, BROWN.base),
    softShape('M0-66L17-36H9L25-4H-25L-9-36H-17Z', '#8DBBB0', 6),
    softShape('M0-67L11-47Q0-41-11-47Z', WHITE, 6),
  );
}

/** Its string runs down to `tiedAt`. */
export function balloon(x: number, y: number, fill: string, tiedAt: readonly [number, number]): string {
  const [endX, endY] = tiedAt;
  return (
    stroke(`M${x} ${y + 30}Q${x} ${(y + endY) / 2 + 20} ${endX} ${endY}`, '#B99A7A', 1.8) +
    at(x, y, softShape('M0 28l5 7h-10Z', fill, 2), oval(0, 0, 25, 30, fill), oval(-9, -12, 5, 8, WHITE, 0.5))
  );
}

export function bee(x: number, y: number): string {
  return at(
    x,
    y,
    oval(-4, -12, 6, 9, '#CDE9F8'),
    oval(5, -12, 5, 8, '#CDE9F8'),
    oval(0, 0, 15, 11, YELLOW.base),
    stroke('M-7-7V7M0-9V9', SOOT, 3.6),
    dot(8, -2, 1.8, SOOT),
  );
}

export function dropPath(x: number, y: number): string {
  return `M${x} ${y - 8}c6 8 5 14 0 14s-6-6 0-14z`;
}

/** Rain and snow repeat after this far, so that one drawing can fall for ever. */
export const WEATHER_REPEAT = 240;

export function weatherOver({ x, y, width, height }: Box, weather: 'rain' | 'snow'): string {
  const path = repeat(Math.ceil(height / WEATHER_REPEAT), (band) => {
    const area = {
      x: x + 8,
      y: y + 8 + band * WEATHER_REPEAT,
      width: width - 16,
      height: WEATHER_REPEAT - 16,
    };
    return strewn(Math.round(width / 30), area, (across, down, index) =>
      weather === 'rain' ? dropPath(across, down) : circlePath(across, down, 3 + (index % 3)),
    );
  });
  return weather === 'rain' ? shape(path, '#5FA9DA', 0.75) : shape(path, WHITE);
}
