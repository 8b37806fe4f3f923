import { type Box, inset, layOutGame, overlaps, type Stage } from '@/kit/pure';

const ROUNDING = 0.01;

/** Each is this large and on the safe part of the screen, clear of the others, the guides and the corners. */
export function expectRoomFor(stage: Stage, targets: readonly Box[], least: number) {
  const { guides, bubble } = layOutGame(stage);
  const { safe, leftCorner, rightCorner } = stage;
  for (const target of targets) {
    const box = inset(target, ROUNDING);
    expect(Math.min(target.width, target.height)).toBeGreaterThanOrEqual(least - ROUNDING);
    expect(Math.min(box.x - safe.x, box.y - safe.y)).toBeGreaterThanOrEqual(0);
    expect(box.x + box.width).toBeLessThanOrEqual(safe.x + safe.width);
    expect(box.y + box.height).toBeLessThanOrEqual(safe.y + safe.height);
    const everything = [...targets, guides, bubble, leftCorner, rightCorner];
    expect(everything.filter((other) => overlaps(box, other))).toEqual([target]);
  }
}
