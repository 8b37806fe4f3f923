export type RetryPolicy = {
  /** The wait before each retry of an item. After the last retry it has failed. */
  readonly itemWaitsMs: readonly number[];
  /** The wait before each new try at a host that is down. The last one repeats for as long as it takes. */
  readonly hostWaitsMs: readonly number[];
  /** A request that receives nothing for this long has failed. */
  readonly stallMs: number;
  /** How long one item may download while another waits. */
  readonly turnMs: number;
};

export const RETRY_POLICY: RetryPolicy = {
  itemWaitsMs: [2000, 4000, 8000],
  hostWaitsMs: [2000, 4000, 8000, 15_000, 15_000, 30_000, 60_000, 120_000, 300_000],
  stallMs: 30_000,
  turnMs: 20_000,
};

export type Backoff = {
  readonly isWaiting: () => boolean;
  /** Begins the next wait. */
  readonly wait: () => void;
  /** Ends any wait without a call to `onOver`, and makes the next one the first again. */
  readonly reset: () => void;
};

/** Ever longer waits, of which the last repeats. */
export function createBackoff(waitsMs: readonly number[], onOver: () => void): Backoff {
  let waits = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function stop(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  return {
    isWaiting: () => timer !== undefined,
    wait() {
      stop();
      timer = setTimeout(
        () => {
          stop();
          onOver();
        },
        waitsMs[Math.min(waits++, waitsMs.length - 1)],
      );
    },
    reset() {
      stop();
      waits = 0;
    },
  };
}
