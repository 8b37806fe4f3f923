/** Durations in milliseconds. */
export const TIMING = {
  screenFade: 180,
  /** What was touched answers by itself first, and the guides this much later. */
  reaction: 110,
  ease: 260,
  flight: 380,
  celebration: 2800,
  idleReminder: 20_000,
} as const;
