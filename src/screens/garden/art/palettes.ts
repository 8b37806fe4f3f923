import type { Daylight, Season } from '@/kit/calendar/calendar';

/** What changes with the time of day. The land's colours are multiplied by `light`. */
export const SKIES = {
  morning: { bands: ['#BFE0F5', '#F3EBE0', '#FDDDB8'], cloud: '#FFF8F0', light: '#FFFEFB' },
  day: { bands: ['#A9DBF5', '#D0ECF8', '#F0F6EC'], cloud: '#FFFFFF', light: '#FFFFFF' },
  evening: { bands: ['#9A93D4', '#E7AFC6', '#FBD0A6'], cloud: '#FBE0E0', light: '#FAF0EE' },
  night: { bands: ['#23245A', '#393A7E', '#5E5A9E'], cloud: '#7C7CB8', light: '#6E92DC' },
} as const satisfies Record<Daylight, object>;

const LANDS = {
  spring: {
    farHill: '#D8EECF',
    nearHill: '#C6E7B4',
    hedge: '#9CD49A',
    hedgeTop: '#B4E0A8',
    fence: '#FFFBF2',
    lawn: '#B6E0A0',
    foreground: '#A5D792',
    tuft: '#84C180',
    stone: '#E9E3CC',
  },
  summer: {
    farHill: '#EBE8B4',
    nearHill: '#C9E09A',
    hedge: '#72BA7E',
    hedgeTop: '#8CCA88',
    fence: '#FFFBF2',
    lawn: '#A3D581',
    foreground: '#8FCB74',
    tuft: '#6CB266',
    stone: '#EBE0BF',
  },
  autumn: {
    farHill: '#F1DFC0',
    nearHill: '#E8CF9E',
    hedge: '#D99A62',
    hedgeTop: '#E8B46E',
    fence: '#FFF7E8',
    lawn: '#CDD58E',
    foreground: '#BFCA7E',
    tuft: '#A0AC62',
    stone: '#EADDC0',
  },
  winter: {
    farHill: '#F7FAFD',
    nearHill: '#E2ECF6',
    hedge: '#7FAE9F',
    hedgeTop: '#FBFDFF',
    fence: '#D6B48F',
    lawn: '#E4EFF9',
    foreground: '#D3E4F4',
    tuft: '#B4CDE6',
    stone: '#BFD2E6',
  },
} as const satisfies Record<Season, object>;

export type Land = Record<keyof (typeof LANDS)[Season], string>;

/** In the moonlight that suits grass, snow would look like water. */
const MOON_ON_SNOW = '#ADAFD8';

/** A `#RRGGBB` colour as it looks in this light. */
export function inLight(colour: string, season: Season, daylight: Daylight): string {
  const light = season === 'winter' && daylight === 'night' ? MOON_ON_SNOW : SKIES[daylight].light;
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round((channel(colour, at) * channel(light, at)) / 255));
  return `rgb(${mixed.join(',')})`;
}

export function landIn(season: Season, daylight: Daylight): Land {
  const colours = Object.entries(LANDS[season]).map(([part, colour]) => [
    part,
    inLight(colour, season, daylight),
  ]);
  return Object.fromEntries(colours) as Land;
}
