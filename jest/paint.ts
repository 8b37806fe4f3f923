import sharp from 'sharp';

import { type Art, svgDocument } from '@/utils/art';
import { type Box, inset } from '@/utils/geometry';

const MARGIN = 40;

/** The box that a drawing's paint really covers. */
export async function paintedBox(drawing: Art): Promise<Box> {
  const box = inset(drawing.box, -MARGIN);
  const { info } = await sharp(Buffer.from(svgDocument({ ...drawing, box })))
    .trim({ threshold: 1, background: '#00000000' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, trimOffsetLeft = 0, trimOffsetTop = 0 } = info;
  return { x: box.x - trimOffsetLeft, y: box.y - trimOffsetTop, width, height };
}

const checked = new Set<string>();

/** Describes each drawing whose paint leaves its box by more than a pixel's rounding, and so would be cut off. */
export async function cutOff(drawings: readonly Art[]): Promise<string[]> {
  const faults = [];
  for (const drawing of drawings) {
    const key = JSON.stringify(drawing);
    if (checked.has(key)) continue;
    checked.add(key);
    const box = inset(drawing.box, -1);
    const paint = await paintedBox(drawing);
    const fits =
      paint.x >= box.x &&
      paint.y >= box.y &&
      paint.x + paint.width <= box.x + box.width &&
      paint.y + paint.height <= box.y + box.height;
    if (!fits) faults.push(`${Object.values(paint).join()} leaves ${Object.values(drawing.box).join()}`);
  }
  return faults;
}
