import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { COLORS } from '../../src/constants/colors';
import { quoted, Refusal } from '../refusal';
import { heicToJpeg, isHeic } from './heic';

/** The longest side, in pixels. */
export const PICTURE_SIDE = 2048;
export const THUMBNAIL_SIDE = 640;

function causeOf({ message }: Error): string {
  if (message.includes('unsupported image format'))
    return 'it is not a JPEG, HEIC, PNG, WebP, AVIF, TIFF or GIF picture';
  if (message.includes('pixel limit')) return 'it has too many pixels. Save a smaller copy';
  return `it is damaged or cut off (${message.trim().split('\n')[0]})`;
}

async function convert(source: string, side: number): Promise<Buffer> {
  const readable = (await isHeic(source)) ? await heicToJpeg(source, COLORS.ground) : source;
  return sharp(readable, { failOn: 'error', autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: COLORS.ground })
    .jpeg({ quality: 84, mozjpeg: true })
    .toBuffer();
}

/** An upright sRGB JPEG with no metadata. What was transparent takes the app's cream. */
export async function makePicture(source: string, output: string, side: number): Promise<void> {
  const jpeg = await convert(source, side).catch((error: Error) => {
    if ('syscall' in error) throw error;
    throw new Refusal(`${quoted(source)} cannot be used: ${causeOf(error)}.`);
  });
  await writeFile(output, jpeg);
}
