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
