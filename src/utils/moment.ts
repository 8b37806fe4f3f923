/** One instant on both clocks, in milliseconds. Anyone may set `wall`; `steady` only runs forward, from launch. */
export type Moment = { readonly wall: number; readonly steady: number };

export function momentNow(): Moment {
  return { wall: Date.now(), steady: performance.now() };
}

export function momentAfter({ wall, steady }: Moment, ms: number): Moment {
  return { wall: wall + ms, steady: steady + ms };
}
