import { type Box, inset, SPACE, type Stage } from '@/kit/pure';

import { KEYS } from './keys';

export type PianoLayout = {
  /** The piano's case, on which the guides stand. */
  readonly body: Box;
  readonly keyboard: Box;
  readonly keys: readonly Box[];
  readonly guides: Box;
};

/** The keys run the whole width, or down an upright screen like the bars of a xylophone. */
export function layOutPiano({ safe, height, leftCorner, portrait, unit }: Stage): PianoLayout {
  const top = safe.y + Math.max(leftCorner.height, height * (portrait ? 0.14 : 0.28));
  const body = { ...safe, y: top, height: safe.y + safe.height - top };
  const keyboard = inset(body, SPACE.s * unit);
  const keys = KEYS.map((_, index) => {
    const [across, down] = [keyboard.width / KEYS.length, keyboard.height / KEYS.length];
    return portrait
      ? { ...keyboard, y: keyboard.y + index * down, height: down }
      : { ...keyboard, x: keyboard.x + index * across, width: across };
  });
  const above = { ...safe, y: safe.y + SPACE.s, height: top - safe.y - SPACE.s };
  return { body, keyboard, keys, guides: inset(above, leftCorner.width, 0) };
}
