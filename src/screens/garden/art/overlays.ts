/** The small pictures that a scene shows for a moment, and for how long. */
export const OVERLAY_MS = {
  touchRing: 700,
  ripples: 1700,
  splash: 1100,
  bigSplash: 1300,
  water: 2000,
  spray: 1500,
  soil: 1600,
  hearts: 2000,
  notes: 2000,
  sparkles: 1600,
  daisy: 6000,
  string: 3600,
  petals: 3200,
  bubbles: 3400,
  bigBubble: 4200,
  foam: 4500,
  leaves: 2400,
  leafPile: 3600,
  leafBoats: 4500,
  oneLeaf: 1800,
  snowPuff: 1000,
  snowHeap: 4000,
  snowSnail: 6000,
  snowman: 8000,
} as const;

export type Overlay = keyof typeof OVERLAY_MS;
