import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Media } from './fakeHost';

/** The length of test.mp4. */
export const FILM_SECONDS = 12;

/** A real file of the format that its ending names, made by `test-media/make.sh`. */
export function testFile(ending: string): Buffer {
  return readFileSync(join(__dirname, 'test-media', `test.${ending}`));
}

export const TEST_MEDIA: Media = { picture: testFile('jpg'), video: testFile('mp4'), sound: testFile('m4a') };

/** The test film, filled out to this size with a box that players skip. No two stretches of it are alike. */
export function largeFilm(bytes: number, seed: number = 1): Buffer {
  const filler = Buffer.alloc(bytes - TEST_MEDIA.video.length);
  for (let at = 0; at + 4 <= filler.length; at += 4)
    filler.writeInt32BE(Math.imul(at + seed, 2654435761), at);
  filler.writeUInt32BE(filler.length);
  filler.write('free', 4);
  return Buffer.concat([TEST_MEDIA.video, filler]);
}
