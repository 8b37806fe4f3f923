import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ffmpeg } from '../../lib/ffmpeg';
import { master, SAMPLE_RATE } from '../master';

const folder = mkdtempSync(join(tmpdir(), 'master-'));
afterAll(() => rmSync(folder, { recursive: true }));

it.each([0, 1])('keeps both words of a recording with %d s of silence round them', async (silence) => {
  const [first, second] = [silence, silence + 0.7].map((start) => `between(t,${start},${start + 0.4})`);
  const words = `aevalsrc='0.5*cos(2*PI*220*t)*(${first}+${second})':d=${1.1 + 2 * silence}`;
  const clip = join(folder, `${silence}.m4a`);
  await master(['-f', 'lavfi', '-i', words], clip);
  const log = await ffmpeg(['-i', clip, '-af', 'volumedetect', '-f', 'null', '-']);
  const seconds = Number([...log.matchAll(/n_samples: (\d+)/g)].at(-1)[1]) / SAMPLE_RATE;
  expect(seconds).toBeGreaterThan(1.1);
  expect(seconds).toBeLessThan(1.4);
});
