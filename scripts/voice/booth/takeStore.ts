import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { ffmpeg } from '../../lib/ffmpeg';
import type { Cue } from '../cues';
import { digest } from '../digest';
import { Library } from '../library';
import { master } from '../master';
import { inspectTake, type TakeFault } from './take';

export interface Draft {
  readonly fault: TakeFault | null;
}

function withFolder(file: string): string {
  mkdirSync(dirname(file), { recursive: true });
  return file;
}

/**
 * A person's takes on disk. The originals are laid out as `--recordings` reads them; it skips the hidden
 * folders, which hold the takes not yet kept and the originals that were replaced.
 */
export class TakeStore {
  constructor(
    private readonly clipsFolder: string,
    private readonly originalsFolder: string,
  ) {}

  /** Read afresh each time, since the voice script may have run while the booth was open. */
  library(): Library {
    return new Library(this.clipsFolder);
  }

  /** Named for the words too, so that a take is never offered for a line that has changed. */
  draftFile({ name, words }: Cue, extension: 'raw' | 'wav' | 'm4a' | 'm4a.wav' | 'json'): string {
    return join(this.originalsFolder, '.drafts', `${name}-${digest(words)}.${extension}`);
  }

  draftOf(cue: Cue): Draft | null {
    const file = this.draftFile(cue, 'json');
    return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Draft) : null;
  }

  /** Saves a take, with the clip that it would become. A silent take is not saved. */
  async saveDraft(cue: Cue, samples: Float32Array, rate: number): Promise<Draft> {
    const { fault, start, end } = inspectTake(samples, rate);
    if (fault === 'silent') return { fault };
    this.dropDraft(cue);
    const raw = withFolder(this.draftFile(cue, 'raw'));
    const original = this.draftFile(cue, 'wav');
    writeFileSync(raw, samples);
    await ffmpeg(['-f', 'f32le', '-ar', String(rate), '-i', raw, '-c:a', 'pcm_s24le', original]);
    await master(['-i', original], this.draftFile(cue, 'm4a'), [
      `atrim=${start.toFixed(2)}:${end.toFixed(2)}`,
    ]);
    writeFileSync(this.draftFile(cue, 'json'), JSON.stringify({ fault }));
    return { fault };
  }

  /** Puts the draft in the app, and its original beside the others. */
  keep(cue: Cue): void {
    if (!this.draftOf(cue)) throw new Error('There is no take to keep. Record the line again.');
    this.library().store(cue.name, this.draftFile(cue, 'm4a'), { source: 'recorded', words: cue.words });
    const original = withFolder(join(this.originalsFolder, `${cue.name}.wav`));
    if (existsSync(original)) {
      const earlier = `${cue.name}-${digest(readFileSync(original))}.wav`;
      renameSync(original, withFolder(join(this.originalsFolder, '.replaced', earlier)));
    }
    renameSync(this.draftFile(cue, 'wav'), original);
    this.dropDraft(cue);
  }

  private dropDraft(cue: Cue): void {
    for (const extension of ['json', 'raw', 'wav', 'm4a', 'm4a.wav'] as const)
      rmSync(this.draftFile(cue, extension), { force: true });
  }
}
