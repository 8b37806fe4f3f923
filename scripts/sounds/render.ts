import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ffmpeg, levelAndEncode, VOICE_LUFS } from '../lib/ffmpeg';
import { onsetSeconds, SAMPLE_RATE } from './measure';
import { packageFile, WORK_DIR } from './packages';
import type { Recipe } from './recipe';
import { type Part, toMidi } from './score';

const KBPS = 64;
const MONO = `aformat=sample_fmts=flt:channel_layouts=mono:sample_rates=${SAMPLE_RATE}`;
const AS_FLOAT = ['-c:a', 'pcm_f32le'];

export async function decode(file: string): Promise<Float32Array> {
  const raw = join(WORK_DIR, 'decoded.raw');
  await ffmpeg(['-i', file, '-af', MONO, '-f', 'f32le', raw]);
  return new Float32Array(Uint8Array.from(await readFile(raw)).buffer);
}

async function perform(parts: readonly Part[]): Promise<string> {
  const [score, performance] = [join(WORK_DIR, 'score.mid'), join(WORK_DIR, 'performance.wav')];
  await writeFile(score, toMidi(parts).toArray());
  execFileSync('fluidsynth', [
    ...['--quiet', '--no-shell', '--no-midi-in', '--chorus=0', '-o', 'synth.dynamic-sample-loading=1'],
    ...[`--sample-rate=${SAMPLE_RATE}`, '--audio-file-format=float', `--fast-render=${performance}`],
    ...[packageFile('fluid', 'FluidR3_GM.sf2'), score],
  ]);
  return performance;
}

/** The ffmpeg arguments that give a recipe's take, before it is trimmed and levelled. */
async function takeArguments({ take, seconds }: Recipe): Promise<string[]> {
  switch (take.kind) {
    case 'played':
      return ['-i', await perform(take.parts), '-af', MONO];
    case 'recorded': {
      const { fromSeconds = 0, speed = 1, againAtSeconds: again } = take;
      const filters = [
        MONO,
        // Wind and handling rumble lie below anything a phone's speaker plays.
        'highpass=f=90',
        `atrim=start=${fromSeconds},asetpts=N/SR/TB`,
        `asetrate=${Math.round(SAMPLE_RATE * speed)},aresample=${SAMPLE_RATE}`,
        ...(again
          ? [`aecho=0.5:1:${again.map((at) => at * 1000).join('|')}:${again.map(() => 0.45).join('|')}`]
          : []),
      ];
      return ['-i', packageFile(take.source, take.path), '-af', filters.join(',')];
    }
    case 'brushed': {
      const [low, high] = take.bandHz;
      const noise = (seed: number): string =>
        `anoisesrc=color=pink:seed=${seed}:r=${SAMPLE_RATE}:d=${seconds}`;
      // Each stroke rises quickly and falls slowly; slow noise roughens it.
      const swell = `sin(PI*pow(mod(t*${take.strokes / seconds},1),0.7))`;
      const roughness = `${1 - take.grain}+${take.grain}*min(abs(val(1))*14,2.5)`;
      const graph = [
        `${noise(low)},highpass=f=${low},lowpass=f=${high},lowpass=f=${high}[hiss]`,
        `${noise(high)},highpass=f=12,lowpass=f=70[grain]`,
        `[hiss][grain]join,aeval='val(0)*${swell}*(${roughness})':c=mono`,
      ];
      return ['-filter_complex', graph.join(';')];
    }
  }
}

export async function render(recipe: Recipe, output: string): Promise<void> {
  const { seconds, fadeInSeconds, fadeOutSeconds, underVoiceDb, mellowAboveHz } = recipe;
  const [take, trimmed] = [join(WORK_DIR, 'take.wav'), join(WORK_DIR, 'trimmed.wav')];
  await ffmpeg([...(await takeArguments(recipe)), ...AS_FLOAT, take]);

  const filters = [
    `atrim=start=${onsetSeconds(await decode(take)).toFixed(5)},asetpts=N/SR/TB`,
    `apad,atrim=duration=${seconds}`,
    ...(mellowAboveHz ? [`lowpass=f=${mellowAboveHz}`] : []),
    'afade=t=in:d=0.002',
    // It swells from a quarter of its level, not from silence, so that a touch is still answered at once.
    ...(fadeInSeconds ? [`aeval='val(0)*min(1,0.25+0.75*t/${fadeInSeconds})'`] : []),
    `afade=t=out:curve=hsin:st=${seconds - fadeOutSeconds}:d=${fadeOutSeconds}`,
  ];
  await ffmpeg(['-i', take, '-af', filters.join(','), ...AS_FLOAT, trimmed]);
  await levelAndEncode(trimmed, output, {
    lufs: VOICE_LUFS - underVoiceDb,
    sampleRate: SAMPLE_RATE,
    kbps: KBPS,
  });
}
