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
