import type { Daylight } from '@/kit/calendar/calendar';
import { type Art, art, CLOUD, dot, group, repeat, shape, stroke } from '@/utils/art';

import type { GardenLayout } from '../layout';
import { PAINT } from './paints';
import { SKIES } from './palettes';

function face(colour: string, awake: boolean): string {
  const eyes = awake
    ? dot(-8, -2, 2.4, colour) + dot(8, -2, 2.4, colour)
    : stroke('M-12-2q3 4 7 0M5-2q3 4 7 0', colour, 1.8);
  return (
    eyes +
    (awake ? shape('M-5 5h10q-1 7-5 7t-5-7z', colour) : stroke('M-4 7q4 4 8 0', colour, 1.8)) +
    dot(-14, 5, 3.4, PAINT.coral, 0.35) +
    dot(14, 5, 3.4, PAINT.coral, 0.35)
  );
}

export function sunOrMoonArt(daylight: Daylight, awake: boolean): Art {
  const bounds = [-42, -42, 84, 84] as const;
  if (daylight === 'night') {
    const craters = dot(-9, -15, 4, PAINT.moon) + dot(12, -13, 2.5, PAINT.moon) + dot(5, 18, 3, PAINT.moon);
    const glow = dot(0, 0, 41, PAINT.moon, 0.08) + dot(0, 0, 33, PAINT.moon, 0.14);
    return art(bounds, glow, dot(0, 0, 25, '#FDF3CE'), craters, face('#B98F3E', awake));
  }
  if (daylight === 'day') {
    const ray = (index: number): string => group(`rotate(${index * 30})`, stroke('M0-32v-6', '#FADB7E', 4));
    return art(bounds, repeat(12, ray), dot(0, 0, 25, '#FADB7E'), face('#C48D35', awake));
  }
  const glow = dot(0, 0, 41, '#FDE2A8', 0.35) + dot(0, 0, 33, '#FDD998', 0.55);
  return art(
    bounds,
    glow,
    dot(0, 0, 25, daylight === 'morning' ? '#FBD27A' : '#FBB877'),
    face('#B97C35', awake),
  );
}

export function cloudArt(daylight: Daylight, raining: boolean): Art {
  const night = daylight === 'night';
  const colour = raining ? (night ? '#9394CC' : '#C9D6EA') : SKIES[daylight].cloud;
  return art(
    [-45, -42, 82, 60],
    group('translate(0 3)', shape(CLOUD, night ? '#6565A5' : '#9DB8DC', 0.5)),
    shape(CLOUD, colour),
    group('translate(-6 -7) scale(.72)', face(night ? '#3A3A78' : '#7F9BC0', raining)),
  );
}

/** Rows of drops repeat at this height, in points of the smallest phone, so the sheet can loop. */
export const RAIN_REPEAT = 90;

/** A sheet one repeat taller than the screen. */
export function rainArt({ screen, unit }: GardenLayout): Art {
  const [width, height] = [screen.width / unit, screen.height / unit + RAIN_REPEAT];
  const columns = Math.floor(width / 22);
  const drops = repeat(columns * Math.ceil(height / RAIN_REPEAT), (index) => {
    const column = index % columns;
    const y = Math.floor(index / columns) * RAIN_REPEAT + ((column * 34) % (RAIN_REPEAT - 16)) + 4;
    return y + 12 < height ? `M${12 + column * 22} ${y}v8` : '';
  });
  return art([0, 0, width, height], stroke(drops, '#6FB2E0', 2.2, 0.75));
}

/** It stands behind the hills, and spans the sky whatever the screen's shape. */
export function rainbowArt({ screen, horizon, unit }: GardenLayout): Art {
  const colours = ['#F59A8F', '#F9BE7C', '#FBE38C', '#A3DBA0', '#8CCBEF', '#B9A7F0'];
  const band = 7.5 * unit;
  const arcs = colours.map((colour, index) => {
    const [across, up] = [screen.width * 0.47 - index * band, horizon - 8 * unit - index * band];
    const arc = `M${screen.width / 2 - across} ${horizon - band}a${across} ${up - band} 0 0 1 ${2 * across} 0`;
    return stroke(arc, colour, band + 0.5);
  });
  return art([0, 0, screen.width, horizon], ...arcs);
}
