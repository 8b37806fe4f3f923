import { SIDE_EDGE } from '@/constants/sizes';
import { contains, distance, type Point, pointsAlong } from '@/utils/geometry';

import { createEchoGuard } from './echoGuard';
import {
  type Ending,
  type Finger,
  measureAll,
  type MeasuredTarget,
  nearestTarget,
  type Target,
} from './target';

export type { Ending, Finger, Target, TouchHandlers } from './target';

/** A tap may slide this far, or anywhere within its target. */
const TAP_SLIDE = 56;
const SLIDE_BEFORE_SWIPE = 44;
const LONGEST_TAP_MS = 8000;
const LONGEST_SHORT_TAP_MS = 1000;
/** A finger that was down this long before another one tapped is holding the phone. */
const RESTING_LEAD_MS = 250;
/** So is one that stays this long beside a control, or this near a side edge. */
export const HOLDING_AFTER_MS = 1500;
/** A finger that has gone further than this from where it landed is making a stroke. */
const STROKE_AFTER = 20;
const STROKE_STEP = 10;

export type TouchNews = {
  readonly phase: 'down' | 'move' | 'up' | 'cancel';
  readonly finger: Finger;
  /** How many fingers are on the screen once this has happened. */
  readonly fingersDown: number;
  /** The finger is holding the phone, and no target hears it. */
  readonly holding?: boolean;
};

export type TouchRouter = {
  readonly add: (target: Target) => () => void;
  /** Hears every finger, on a target or not, before any target does. */
  readonly watch: (listener: (news: TouchNews) => void) => () => void;
  readonly down: (id: number, at: Point) => void;
  readonly move: (id: number, at: Point) => void;
  readonly up: (id: number, at: Point) => void;
  readonly cancel: (id: number) => void;
  readonly cancelAll: () => void;
  /** Call when a new screen or page appears: fingers that are down, and the rest of a double tap, no longer act. */
  readonly settle: () => void;
  /** Call when a new round appears by itself: tapping on at the last answer does not act, but a stroke goes on. */
  readonly nextRound: () => void;
  readonly fingersDown: () => number;
  /** Where a finger has only just been, for controls that the router does not serve. */
  readonly lastTouched: () => Point | null;
};

type Contact = {
  finger: Finger;
  grip: (MeasuredTarget & { readonly entered?: boolean }) | null;
  stroking: boolean;
  holding: boolean;
  /** Another finger has tapped while this one lay still. */
  resting: boolean;
  /** It was down before the screen changed. */
  dropped: boolean;
};

function isWithinTap({ start, at }: Finger, { target, box }: MeasuredTarget): boolean {
  if (target.ignoresSwipes) return distance(start, at) <= SLIDE_BEFORE_SWIPE;
  return distance(start, at) <= TAP_SLIDE || contains(box, at);
}

/** Gives each finger to the nearest target, on its own, so that a resting palm never blocks a tap. */
export function createTouchRouter(
  now: () => number,
  screenWidth: () => number = () => Infinity,
): TouchRouter {
  const targets = new Set<Target>();
  const listeners = new Set<(news: TouchNews) => void>();
  const contacts = new Map<number, Contact>();
  const echoes = createEchoGuard(now);

  function tell(phase: TouchNews['phase'], { finger, holding }: Contact): void {
    for (const listener of [...listeners]) listener({ phase, finger, fingersDown: contacts.size, holding });
  }

  function release(contact: Contact, ending: Ending): void {
    const target = contact.grip?.target;
    contact.grip = null;
    if (target && targets.has(target)) target.onEnd?.(contact.finger, ending);
  }

  function isAtEdge({ x }: Point): boolean {
    return Math.min(x, screenWidth() - x) <= SIDE_EDGE;
  }

  function isHolding({ finger: { start, downAt }, grip, stroking }: Contact): boolean {
    if (stroking || now() - downAt <= HOLDING_AFTER_MS) return false;
    return isAtEdge(start) || !grip || !contains(grip.box, start);
  }

  function endingOf({ finger, grip, holding, resting }: Contact): Ending {
    if (holding || !grip?.target.measure()) return 'cancel';
    if (grip.target.shortTapOnly && isAtEdge(finger.start)) return 'lift';
    const longest = grip.target.shortTapOnly ? LONGEST_SHORT_TAP_MS : LONGEST_TAP_MS;
    const tapped = !grip.entered && !resting && now() - finger.downAt <= longest;
    return tapped && isWithinTap(finger, grip) ? 'tap' : 'lift';
  }

  function mayEnter({ finger, grip, stroking, dropped }: Contact): boolean {
    if (!stroking || dropped) return false;
    if (!grip || !targets.has(grip.target) || grip.target.onEnter) return true;
    return !grip.target.onMove && !isWithinTap(finger, grip);
  }

  /** Moves the finger one step, onto whichever of these targets lies there. */
  function step(contact: Contact, at: Point, strokeTargets: readonly MeasuredTarget[]): void {
    contact.finger = { ...contact.finger, at };
    const entered = mayEnter(contact) ? nearestTarget(strokeTargets, at, 0) : null;
    if (entered && entered.target !== contact.grip?.target) {
      release(contact, 'lift');
      contact.grip = { ...entered, entered: true };
      entered.target.onEnter?.(contact.finger);
    } else if (contact.grip && targets.has(contact.grip.target)) {
      contact.grip.target.onMove?.(contact.finger);
    }
  }

  function cancel(id: number): void {
    const contact = contacts.get(id);
    if (!contact) return;
    contacts.delete(id);
    tell('cancel', contact);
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
      const grip = echoes.isEcho(at) ? null : nearestTarget(measureAll([...targets]), at);
      if (grip) echoes.touched(grip.box);
      const contact = { finger, grip, stroking: false, holding: false, resting: false, dropped: false };
      contacts.set(id, contact);
      tell('down', contact);
      contact.grip?.target.onDown?.(finger);
    },
    move(id, at) {
      const contact = contacts.get(id);
      if (!contact || distance(contact.finger.at, at) === 0) return;
      const from = contact.finger.at;
      contact.holding ||= isHolding(contact);
      contact.stroking ||= distance(contact.finger.start, at) > STROKE_AFTER;
      contact.finger = { ...contact.finger, at };
      tell('move', contact);
      if (contact.holding) return;
      const strokeTargets = mayEnter(contact)
        ? measureAll([...targets].filter(({ onEnter }) => onEnter))
        : [];
      const inSteps = strokeTargets.length > 0 || contact.grip?.target.onEnter;
      for (const point of inSteps ? pointsAlong(from, at, STROKE_STEP) : [at])
        step(contact, point, strokeTargets);
    },
    up(id, at) {
      const contact = contacts.get(id);
      if (!contact) return;
      contacts.delete(id);
      contact.holding ||= isHolding(contact);
      contact.finger = { ...contact.finger, at };
      if (!contact.holding) echoes.lifted(at);
      tell('up', contact);
      const ending = endingOf(contact);
      for (const other of ending === 'tap' ? contacts.values() : []) {
        other.resting ||= contact.finger.downAt - other.finger.downAt >= RESTING_LEAD_MS;
      }
      release(contact, ending);
    },
    cancel,
    cancelAll: () => [...contacts.keys()].forEach(cancel),
    settle() {
      echoes.arm('screen');
      for (const contact of contacts.values()) {
        contact.dropped = true;
        release(contact, 'cancel');
      }
    },
    nextRound() {
      echoes.arm('round');
      for (const contact of contacts.values()) {
        if (!contact.grip?.target.onEnter || !contact.stroking) release(contact, 'cancel');
      }
    },
    fingersDown: () => contacts.size,
    lastTouched: echoes.lastTouched,
  };
}
