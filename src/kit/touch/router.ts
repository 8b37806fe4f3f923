import { type Box, distance, distanceToBox, type Point } from '@/utils/geometry';

import { createEchoGuard } from './echoGuard';

/** Points past a target's edge that still reach it. */
const REACH = 16;
/** A tap may slide this far, or anywhere within its target. */
const TAP_SLIDE = 56;
const LONGEST_TAP_MS = 8000;
/** A finger that was down this long before another one tapped is holding the phone. */
const RESTING_LEAD_MS = 250;

export type Finger = {
  readonly id: number;
  readonly start: Point;
  readonly at: Point;
  readonly downAt: number;
};

/** How a touch ended: as a tap, as a lift that was no tap, or taken away by the system or a change of screen. */
export type Ending = 'tap' | 'lift' | 'cancel';

export type TouchHandlers = {
  readonly onDown?: (finger: Finger) => void;
  readonly onMove?: (finger: Finger) => void;
  readonly onEnd?: (finger: Finger, ending: Ending) => void;
};

export type Target = TouchHandlers & {
  /** Where it is now, or `null` while it takes no touches. */
  readonly measure: () => Box | null;
  /** Wins over other targets under the same finger. Among equals, the smallest wins. */
  readonly onTop?: boolean;
};

export type TouchNews = {
  readonly phase: 'down' | 'move' | 'up' | 'cancel';
  readonly finger: Finger;
  /** How many fingers are on the screen once this has happened. */
  readonly fingersDown: number;
};

export type TouchRouter = {
  readonly add: (target: Target) => () => void;
  /** Hears every finger, on a target or not, before any target does. */
  readonly watch: (listener: (news: TouchNews) => void) => () => void;
  readonly down: (id: number, at: Point) => void;
  readonly move: (id: number, at: Point) => void;
  readonly up: (id: number, at: Point) => void;
  readonly cancelAll: () => void;
  /** Call when a new screen or round appears: fingers that are down, and the rest of a double tap, no longer act. */
  readonly settle: () => void;
  readonly fingersDown: () => number;
  /** Where a finger has only just been, for controls that the router does not serve. */
  readonly lastTouched: () => Point | null;
};

type Contact = { finger: Finger; grip: { target: Target; box: Box } | null; resting: boolean };

function findGrip(targets: Iterable<Target>, at: Point): Contact['grip'] {
  const near = [...targets].flatMap((target) => {
    const box = target.measure();
    return box && distanceToBox(at, box) <= REACH ? [{ target, box }] : [];
  });
  near.sort(
    (a, b) =>
      distanceToBox(at, a.box) - distanceToBox(at, b.box) ||
      Number(b.target.onTop ?? false) - Number(a.target.onTop ?? false) ||
      Math.round(a.box.width * a.box.height - b.box.width * b.box.height),
  );
  return near[0] ?? null;
}

/** Gives each finger to the nearest target, on its own, so that a resting palm never blocks a tap. */
export function createTouchRouter(now: () => number): TouchRouter {
  const targets = new Set<Target>();
  const listeners = new Set<(news: TouchNews) => void>();
  const contacts = new Map<number, Contact>();
  const echoes = createEchoGuard(now);

  function tell(phase: TouchNews['phase'], finger: Finger): void {
    for (const listener of [...listeners]) listener({ phase, finger, fingersDown: contacts.size });
  }

  function release(contact: Contact, ending: Ending): void {
    const target = contact.grip?.target;
    contact.grip = null;
    if (target && targets.has(target)) target.onEnd?.(contact.finger, ending);
  }

  function endingOf({ finger, grip, resting }: Contact): Ending {
    if (!grip?.target.measure()) return 'cancel';
    const stayed = distance(finger.start, finger.at) <= TAP_SLIDE || distanceToBox(finger.at, grip.box) === 0;
    return stayed && !resting && now() - finger.downAt <= LONGEST_TAP_MS ? 'tap' : 'lift';
  }

  function cancel(id: number): void {
    const contact = contacts.get(id);
    if (!contact) return;
    contacts.delete(id);
    tell('cancel', contact.finger);
    release(contact, 'cancel');
  }

  return {
    add(target) {
      targets.add(target);
      return () => void targets.delete(target);
    },
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    down(id, at) {
      cancel(id);
      const finger = { id, start: at, at, downAt: now() };
      const contact = { finger, grip: echoes.isEcho(at) ? null : findGrip(targets, at), resting: false };
      contacts.set(id, contact);
      tell('down', finger);
      contact.grip?.target.onDown?.(finger);
    },
    move(id, at) {
      const contact = contacts.get(id);
      if (!contact || distance(contact.finger.at, at) === 0) return;
      contact.finger = { ...contact.finger, at };
      tell('move', contact.finger);
      if (contact.grip && targets.has(contact.grip.target)) contact.grip.target.onMove?.(contact.finger);
    },
    up(id, at) {
      const contact = contacts.get(id);
      if (!contact) return;
      contacts.delete(id);
      contact.finger = { ...contact.finger, at };
      echoes.lifted(at);
      tell('up', contact.finger);
      const ending = endingOf(contact);
      for (const other of ending === 'tap' ? contacts.values() : []) {
        other.resting ||= contact.finger.downAt - other.finger.downAt >= RESTING_LEAD_MS;
      }
      release(contact, ending);
    },
    cancelAll: () => [...contacts.keys()].forEach(cancel),
    settle() {
      echoes.arm();
      contacts.forEach((contact) => release(contact, 'cancel'));
    },
    fingersDown: () => contacts.size,
    lastTouched: echoes.lastTouched,
  };
}
