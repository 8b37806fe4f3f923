import { setImmediate as nextTurn } from 'node:timers/promises';

type Timer = { dueAt: number; readonly everyMs?: number; readonly run: () => void };
type Callback = (...args: unknown[]) => void;

const FRAME_MS = 16;

/** The phone's time, which passes only in `advance`, so a run is the same on any machine. */
export class Clock {
  now = 0;
  private readonly timers = new Map<number, Timer>();
  private lastId = 0;

  constructor(private readonly onError: (error: unknown) => void) {}

  after(ms: number, run: () => void, everyMs?: number): number {
    this.timers.set(++this.lastId, { dueAt: this.now + ms, run, everyMs });
    return this.lastId;
  }

  readonly cancel = (id: number | undefined): void => void this.timers.delete(id ?? 0);

  /** The timer functions that React Native's runtime installs. */
  globals(): object {
    return {
      nativePerformanceNow: () => this.now,
      setTimeout: (run: Callback, ms = 0, ...args: unknown[]) => this.after(ms, () => run(...args)),
      setInterval: (run: Callback, ms = 0) => this.after(ms, run, Math.max(ms, 1)),
      requestAnimationFrame: (run: Callback) => this.after(FRAME_MS, () => run(this.now)),
      clearTimeout: this.cancel,
      clearInterval: this.cancel,
      cancelAnimationFrame: this.cancel,
    };
  }

  private takeNext(until: number): Timer | undefined {
    let next: [number, Timer] | undefined;
    for (const entry of this.timers) {
      if (entry[1].dueAt <= until && entry[1].dueAt < (next?.[1].dueAt ?? Infinity)) next = entry;
    }
    if (!next) return undefined;
    const [id, timer] = next;
    this.now = Math.max(this.now, timer.dueAt);
    if (timer.everyMs) timer.dueAt += timer.everyMs;
    else this.timers.delete(id);
    return timer;
  }

  /** Runs each timer that falls due, letting promises settle in between. */
  async advance(ms: number): Promise<void> {
    const until = this.now + ms;
    for (;;) {
      await nextTurn();
      const timer = this.takeNext(until);
      if (!timer) break;
      try {
        timer.run();
      } catch (error) {
        this.onError(error);
      }
    }
    this.now = until;
  }
}
