import { type Box, inset, layOutGame, overlaps, type Stage } from '@/kit/pure';

import { expectRoomy, ROUNDING } from './stages';

/** Each is this large and on the safe part of the screen, clear of the others, the guides and the corners. */
export function expectRoomFor(stage: Stage, targets: readonly Box[], least: number) {
  const { guides, bubble } = layOutGame(stage);
  expectRoomy(stage, targets, least);
  for (const taken of [guides, bubble])
    expect(targets.filter((target) => overlaps(inset(target, ROUNDING), taken))).toEqual([]);
}
