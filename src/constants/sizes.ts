export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { button: 20, card: 24, panel: 30 } as const;

/** Least touch sizes, in points. */
export const TOUCH = { adult: 48, control: 64, piece: 80, tile: 96 } as const;

/** The hand that holds the phone rests within this many points of a side edge. */
export const SIDE_EDGE = 24;
