import type { Moment } from '@/utils/moment';

const TICK_MS = 1000;

export type TickerParts = {
  readonly now: () => Moment;
  /** Whether the app is in front, on one of the child's screens. */
  readonly isPlaying: () => boolean;
  readonly record: (from: Moment, to: Moment) => void;
  /** Looks at the date and the limit afresh. */
  readonly leftMs: () => number;
  readonly onTick: (leftMs: number) => void;
  readonly endPlay: () => void;
};

export type Ticker = {
  /** Ticks now and then every second. Call it whenever `isPlaying` may have changed. */
  readonly tick: () => void;
  readonly stop: () => void;
};

/** Counts the time between ticks, never the ticks themselves, so a late timer changes nothing. */
export function createTicker({ now, isPlaying, record, leftMs, onTick, endPlay }: TickerParts): Ticker {
  let playingSince: Moment | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    const moment = now();
    if (playingSince) record(playingSince, moment);
    const left = leftMs();
    const playing = isPlaying();
    playingSince = playing && left > 0 ? moment : null;
    clearTimeout(timer);
    // The last tick is short, to land on the allowance itself.
    timer = setTimeout(tick, playingSince ? Math.min(TICK_MS, left) : TICK_MS);
    onTick(left);
    if (playing && left === 0) endPlay();
  }

  return { tick, stop: () => clearTimeout(timer) };
}
