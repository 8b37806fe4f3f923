import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Media } from './fakeHost';
import { ffmpeg } from './ffmpeg';

/** A real file of the format that its ending names, made from ffmpeg's test picture and a tone. */
export async function makeTestFile(ending: string, seconds: number = 1): Promise<Buffer> {
  const folder = await mkdtemp(join(tmpdir(), 'garden-media-'));
  const file = join(folder, `test.${ending}`);
  const picture = ['-f', 'lavfi', '-i', `testsrc=size=160x90:rate=5:duration=${seconds}`];
  const tone = ['-f', 'lavfi', '-i', `sine=duration=${seconds}:sample_rate=16000`];
  const video = [...picture, ...tone, '-c:v', 'libx264', '-pix_fmt', 'yuv420p', '-movflags', '+faststart'];
  const still = ['jpg', 'png', 'webp'].includes(ending);
  try {
    await ffmpeg([...(ending === 'mp4' ? video : still ? [...picture, '-frames:v', '1'] : tone), file]);
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export async function makeTestMedia(videoSeconds: number = 1): Promise<Media> {
  const [picture, video, sound] = await Promise.all([
    makeTestFile('jpg'),
    makeTestFile('mp4', videoSeconds),
    makeTestFile('m4a'),
  ]);
  return { picture, video, sound };
}
