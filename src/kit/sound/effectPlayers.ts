import type { AudioPlayer } from 'expo-audio';

import { attempt, buildPlayer } from './nativePlayer';

/** Android stalls at about 40 players. */
const MOST_PLAYERS = 16;
/** Players are loaded one at a time, so that a touch never waits behind a row of them. */
const LOAD_GAP_MS = 40;

type Slot = {
  readonly player: AudioPlayer;
  /** Kept here, since asking the player blocks. */
  sounding: boolean;
  rewinding?: Promise<void>;
};

type EffectPlayers = {
  readonly play: (source: number, volume: number) => void;
  readonly load: (sources: readonly number[]) => void;
  readonly stop: () => void;
};

/** A pool that lasts across screens. Each player is rewound as its sound ends, and so starts at once when wanted. */
export function createEffectPlayers(): EffectPlayers {
  /** Least recently used first. */
  const slots = new Map<number, Slot>();
  let loading: ReturnType<typeof setTimeout> | undefined;

  function rewind(slot: Slot): void {
    slot.sounding = false;
    attempt(() => {
      // Android would play on from the start.
      slot.player.pause();
      const rewinding: Promise<void> = slot.player
        .seekTo(0)
        .catch(() => undefined)
        .then(() => {
          if (slot.rewinding !== rewinding) return;
          slot.rewinding = undefined;
          if (slot.sounding) attempt(() => slot.player.play());
        });
      slot.rewinding = rewinding;
    });
  }

  function takeSlot(source: number): Slot {
    const [oldest] = slots;
    if (oldest && slots.size >= MOST_PLAYERS) {
      const [oldSource, slot] = oldest;
      if (slot.sounding) slot.player.pause();
      slot.sounding = false;
      slot.player.replace(source);
      slots.delete(oldSource);
      return slot;
    }
    const slot: Slot = { player: buildPlayer(source), sounding: false };
    slot.player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish && !slot.rewinding) rewind(slot);
    });
    return slot;
  }

  function slotFor(source: number): Slot {
    const slot = slots.get(source) ?? takeSlot(source);
    slots.delete(source);
    slots.set(source, slot);
    return slot;
  }

  function load([source, ...rest]: readonly number[]): void {
    clearTimeout(loading);
    if (source === undefined) return;
    loading = setTimeout(
      () => {
        attempt(() => slotFor(source));
        load(rest);
      },
      slots.has(source) ? 0 : LOAD_GAP_MS,
    );
  }

  return {
    load,
    play: (source, volume) =>
      attempt(() => {
        const slot = slotFor(source);
        slot.player.volume = volume;
        if (slot.sounding && !slot.rewinding) rewind(slot);
        slot.sounding = true;
        if (!slot.rewinding) slot.player.play();
      }),
    stop() {
      clearTimeout(loading);
      for (const slot of slots.values()) if (slot.sounding) rewind(slot);
    },
  };
}
