import { distance, type Point } from '@/utils/geometry';

import type { TouchRouter } from './router';

/** What iOS calls a finger that gesture-handler has stopped tracking. */
const UNTRACKED = -1;
/** A cancelled finger that is not heard from again within this time, and this distance, has really gone. */
const SURVIVOR_WAIT_MS = 1500;
const SURVIVOR_REACH = 120;

export type TouchReport = {
  readonly phase: 'down' | 'move' | 'up' | 'cancel';
  readonly changed: readonly (Point & { readonly id: number })[];
  /** The gesture has been ended, and will report nothing more of any finger that is still down. */
  readonly ended: boolean;
};

type Tracked = { readonly id: number; at: Point; timer?: ReturnType<typeof setTimeout> };

/**
 * Hands gesture-handler's reports to the router. When iPadOS rejects one palm, the library cancels every finger, then
 * reports those that are still down under the id -1 (RNGestureHandlerPointerTracker.m). With `keepsSurvivors`, fingers
 * that were cancelled together are known again by where they are, so a tap or a drag outlives the palm.
 */
export function createTouchFeed(router: TouchRouter, keepsSurvivors: boolean): (report: TouchReport) => void {
  const tracked = new Map<number, Tracked>();
  const survivors = new Set<Tracked>();
  let lastId = 0;

  function forget(finger: Tracked): void {
    clearTimeout(finger.timer);
    survivors.delete(finger);
    router.cancel(finger.id);
  }

  function find(nativeId: number, at: Point): Tracked | undefined {
    if (nativeId !== UNTRACKED) return tracked.get(nativeId);
    const near = [...survivors].filter((finger) => distance(finger.at, at) <= SURVIVOR_REACH);
    return near.sort((a, b) => distance(a.at, at) - distance(b.at, at))[0];
  }

  function land(nativeId: number, at: Point): void {
    const stale = tracked.get(nativeId);
    if (stale) forget(stale);
    // The library reuses an id at once, while a survivor may still be down, so the router gets ids of our own.
    tracked.set(nativeId, { id: ++lastId, at });
    router.down(lastId, at);
  }

  function awaitSurvival(finger: Tracked): void {
    survivors.add(finger);
    finger.timer = setTimeout(() => forget(finger), SURVIVOR_WAIT_MS);
  }

  return ({ phase, changed, ended }) => {
    for (const { id: nativeId, x, y } of changed) {
      const at = { x, y };
      if (phase === 'down' && nativeId !== UNTRACKED) land(nativeId, at);
      const finger = phase === 'down' ? undefined : find(nativeId, at);
      if (!finger) continue;
      if (phase === 'move') {
        clearTimeout(finger.timer);
        finger.at = at;
        router.move(finger.id, at);
        continue;
      }
      tracked.delete(nativeId);
      if (phase === 'up') router.up(finger.id, at);
      if (phase === 'cancel' && keepsSurvivors && changed.length > 1) awaitSurvival(finger);
      else forget(finger);
    }
    if (ended) survivors.forEach(forget);
  };
}
