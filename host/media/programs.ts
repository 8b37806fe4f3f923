import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import * as v from 'valibot';

import { quoted, Refusal } from '../refusal';

/** Recordings only: a playlist could make ffmpeg read other files, or the network. */
const CONTAINERS = 'mov,matroska,avi,mpeg,mpegts,asf,flv,ogg,wav,mp3,flac,aac,aiff,caf,amr';

/** The arguments that open a file. */
export function input(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS, '-i', `file:${file}`];
}

export const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact'];

function causeIn(log: string): string {
  if (log.includes('moov atom not found')) return 'it is cut off or is not a real recording. Copy it again';
  if (/not on whitelist|Invalid data found/.test(log))
    return 'it is damaged, or is not a video or sound file';
  return log.trim().split('\n').slice(-2).join(' ') || 'ffmpeg was stopped';
}

/** Runs a program over the user's `file`, handing its output to `read` as it comes. */
export async function runOn<Result>(
  file: string,
  [program, ...args]: readonly ['ffmpeg' | 'ffprobe', ...string[]],
  read: (output: Readable) => Promise<Result>,
): Promise<Result> {
  const child = spawn(program, ['-v', 'error', ...args], { stdio: ['ignore', 'pipe', 'pipe'] });
  const stop = (): void => void child.kill('SIGKILL');
  process.prependOnceListener('exit', stop);
  try {
    const [[code], result, log] = await Promise.all([
      once(child, 'close'),
      read(child.stdout),
      text(child.stderr),
    ]);
    if (code !== 0) throw new Refusal(`${quoted(file)} cannot be used: ${causeIn(log)}.`);
    return result;
  } catch (error) {
    stop();
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Refusal(
      `Video and sound need ffmpeg, and ${program} was not found. Install it with ` +
        '“apt install ffmpeg”, “brew install ffmpeg” or “winget install ffmpeg”.',
    );
  } finally {
    process.off('exit', stop);
  }
}

/** Runs ffmpeg on `file`, telling how many seconds have been written. */
export async function convert(
  file: string,
  args: readonly string[],
  onWritten?: (seconds: number) => void,
): Promise<void> {
  await runOn(file, ['ffmpeg', '-y', '-progress', 'pipe:1', ...input(file), ...args], async (output) => {
    createInterface(output).on('line', (line) => {
      const microseconds = /^out_time_us=(\d+)/.exec(line)?.[1];
      if (microseconds) onWritten?.(Number(microseconds) / 1e6);
    });
  });
}

const StreamSchema = v.object({
  index: v.number(),
  codec_type: v.optional(v.string()),
  codec_name: v.optional(v.string()),
  color_transfer: v.optional(v.string()),
  avg_frame_rate: v.optional(v.string(), '0/0'),
  duration: v.optional(v.string()),
  disposition: v.object({ attached_pic: v.number() }),
});

const ProbeSchema = v.object({
  streams: v.array(StreamSchema),
  format: v.object({ duration: v.optional(v.string()) }),
});

/** `seconds` is 0 where the file does not say. */
export type Stream = v.InferOutput<typeof StreamSchema> & { readonly seconds: number };

export type Streams = { readonly video: Stream | undefined; readonly audio: Stream | undefined };

export async function probe(file: string): Promise<Streams> {
  const json = await runOn(
    file,
    ['ffprobe', '-of', 'json', '-show_streams', '-show_format', ...input(file)],
    text,
  );
  const { streams, format } = v.parse(ProbeSchema, JSON.parse(json));
  // Phones add tracks that ffmpeg has no name for, and music files carry their cover as a video track.
  const usable = streams
    .filter((stream) => stream.codec_name && !stream.disposition.attached_pic)
    .map((stream) => ({ ...stream, seconds: Number(stream.duration ?? format.duration ?? 0) }));
  return {
    video: usable.find((stream) => stream.codec_type === 'video'),
    audio: usable.find((stream) => stream.codec_type === 'audio'),
  };
}

/** ffmpeg converts as much of a cut-off file as there is, and calls that a success. */
export function assertWhole(file: string, promised: Stream, written: Stream | undefined): void {
  const seconds = written?.seconds ?? 0;
  if (written && seconds >= promised.seconds * 0.98 - 0.5) return;
  throw new Refusal(
    `${quoted(file)} is cut off: only ${seconds.toFixed(1)} of its ${promised.seconds.toFixed(1)} seconds ` +
      'can be read. Copy it again.',
  );
}
