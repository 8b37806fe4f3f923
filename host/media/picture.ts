import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { COLORS } from '../../src/constants/colors';
import { quoted, Refusal } from '../refusal';

/** The longest side, in pixels. */
export const PICTURE_SIDE = 2048;
export const THUMBNAIL_SIDE = 640;

function causeOf(source: string, { message }: Error): string {
  if (/\.hei[cf]$/i.test(source) || /heif/i.test(message))
    return 'HEIC photos cannot be read. Export it as a JPEG, or set the camera to “Most Compatible”';
  if (message.includes('unsupported image format'))
    return 'it is not a JPEG, PNG, WebP, AVIF, TIFF or GIF picture';
  if (message.includes('pixel limit')) return 'it has too many pixels. Save a smaller copy';
  return `it is damaged or cut off (${message.trim().split('\n')[0]})`;
}

/** An upright sRGB JPEG with no metadata. What was transparent takes the app's cream. */
export async function makePicture(source: string, output: string, side: number): Promise<void> {
  const jpeg = await sharp(source, { failOn: 'error', autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: COLORS.ground })
    .jpeg({ quality: 84, mozjpeg: true })
    .toBuffer()
    .catch((error: Error) => {
      throw new Refusal(`${quoted(source)} cannot be used: ${causeOf(source, error)}.`);
    });
  await writeFile(output, jpeg);
}
