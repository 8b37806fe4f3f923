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
