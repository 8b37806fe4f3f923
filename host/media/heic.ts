// sharp's ready-made build has no HEVC decoder, so an iPhone's photos are decoded by libheif.
import { open, readFile } from 'node:fs/promises';

import decode from 'heic-decode';
import sharp from 'sharp';

import { boxesOf } from '../../src/services/content/media';

/** By its first box, since a photo may be renamed `.jpg` without being converted. */
export async function isHeic(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(48)).finally(() => handle.close());
  return /^[^]{4}ftyp([^]{4})*(hei[cx]|hev[cx])/.test(buffer.toString('latin1'));
}

/** Labels a JPEG with a colour profile and leaves its pixels alone, which sharp cannot do. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const head = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  head.writeUInt16BE(head.length - 2 + profile.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), head, profile, jpeg.subarray(2)]);
}

/** What one segment of a JPEG holds. An iPhone's profile is under 1 kB. */
const MOST_PROFILE_BYTES = 65_000;

/** An upright, full-quality JPEG that keeps the photo's profile: read as sRGB, an iPhone's Display P3 looks dull. */
export async function heicToJpeg(file: string, background: string): Promise<Buffer> {
  const buffer = await readFile(file);
  const read = async (start: number, length: number): Promise<Uint8Array> =>
    buffer.subarray(start, start + length);
  const { boxes, end } = await boxesOf({ size: buffer.length, read });
  // libheif paints the missing part green, and calls that a success.
  if (end > buffer.length && boxes.at(-1) === 'mdat')
    throw new Error(`${buffer.length} of its ${end} bytes are there`);
  const { icc } = await sharp(buffer, { unlimited: true }).metadata();
  const { data, width, height } = await decode({ buffer });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return icc && icc.length <= MOST_PROFILE_BYTES ? withProfile(jpeg, icc) : jpeg;
}
