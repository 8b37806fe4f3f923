import { basename, dirname, join } from 'node:path';

import { withScratch } from '../files';
import { createFlashMeter, type FlashReport, FRAME_SIZE } from '../flashes';
import type { Progress } from '../progress';
import { quoted, Refusal } from '../refusal';
import { makePicture, THUMBNAIL_SIDE } from './picture';
import { assertWhole, convert, input, NO_METADATA, probe, runOn, type Stream } from './programs';
import { levelledSound } from './sound';

const MAX_FPS = 30;
const SHORTEST_SECONDS = 0.5;

/** Fits 1280 by 720 either way up, never enlarging. H.264 needs even sides, and phones square pixels. */
const SHRINK = 'min(1,min(1280/max(iw*sar,ih),720/min(iw*sar,ih)))';
const FIT = `scale=w='max(2,2*round(iw*sar*${SHRINK}/2))':h='max(2,2*round(ih*${SHRINK}/2))'`;

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const TONE_MAP = [
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709',
  'tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv',
].join(',');

const H264 = [
  ...['-c:v', 'libx264', '-profile:v', 'main', '-level:v', '3.1', '-preset', 'fast', '-crf', '23'],
  ...['-maxrate', '2500k', '-bufsize', '5000k', '-flags:v', '+bitexact'],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
  // Cameras and encoders also leave notes inside the stream, in units of this type.
  ...['-bsf:v', 'filter_units=remove_types=6'],
];

function filtersFor({ avg_frame_rate: rate, color_transfer: transfer = '' }: Stream): string {
  const [frames = 0, per = 0] = rate.split('/').map(Number);
  return [
    'yadif=deint=interlaced',
    `fps=${frames / per >= 1 && frames / per < MAX_FPS ? rate : MAX_FPS}`,
    HDR_TRANSFERS.includes(transfer) ? `${FIT},${TONE_MAP}` : `${FIT}:out_color_matrix=bt709:out_range=tv`,
    'setsar=1,format=yuv420p',
  ].join(',');
}

async function streamsOf(file: string): Promise<{ video: Stream; audio: Stream | undefined }> {
  const { video, audio } = await probe(file);
  if (!video) throw new Refusal(`${quoted(file)} has no moving picture in it.`);
  return { video, audio };
}

/** An upright H.264 and AAC file that any phone plays, with level sound and no metadata. */
export async function makeVideo(source: string, output: string, progress: Progress): Promise<void> {
  const step = `Converting ${basename(source)}`;
  const { video, audio } = await streamsOf(source);
  progress(step, 0);
  const sound = audio && (await levelledSound(source, audio, dirname(output)));
  const picture = ['-map', `0:${video.index}`, '-vf', filtersFor(video), ...H264];
  await convert(
    source,
    [...picture, ...(sound ?? []), ...NO_METADATA, '-movflags', '+faststart', output],
    (seconds) => progress(step, video.seconds ? seconds / video.seconds : 0),
  );
  const written = await probe(output);
  // Some containers give one length for all their tracks, and the sound may be the longer.
  const soundIsLonger = !video.duration && (written.audio?.seconds ?? 0) > (written.video?.seconds ?? 0);
  assertWhole(source, video, soundIsLonger ? written.audio : written.video);
  if ((written.video?.seconds ?? 0) < SHORTEST_SECONDS)
    throw new Refusal(`${quoted(source)} is shorter than half a second. Add a still as a picture.`);
  progress(step, 1);
}

/** From a third of the way in, past any fade or title. */
export async function makeVideoThumbnail(file: string, output: string): Promise<void> {
  const { video } = await streamsOf(file);
  await withScratch(dirname(output), async (scratch) => {
    const still = join(scratch, 'still.png');
    await convert(file, [
      '-ss',
      String(video.seconds / 3),
      '-frames:v',
      '1',
      '-f',
      'image2pipe',
      '-c:v',
      'png',
      still,
    ]);
    await makePicture(still, output, THUMBNAIL_SIDE);
  });
}

/** As fast as screens are, so that no frame a child could see is passed over. */
const SAMPLED_FPS = 60;

export async function measureFlashes(
  file: string,
  onProgress?: (done: number) => void,
): Promise<FlashReport> {
  const { video } = await streamsOf(file);
  const { width, height } = FRAME_SIZE;
  const frameBytes = width * height * 3;
  const frames = ['-vf', `scale=${width}:${height}:flags=area,fps=${SAMPLED_FPS}`, '-pix_fmt', 'rgb24'];
  return runOn(
    file,
    ['ffmpeg', ...input(file), '-an', ...frames, '-f', 'rawvideo', 'pipe:1'],
    async (output) => {
      const meter = createFlashMeter();
      let unread = Buffer.alloc(0);
      let seen = 0;
      for await (const chunk of output) {
        unread = Buffer.concat([unread, chunk as Buffer]);
        for (; unread.length >= frameBytes; unread = unread.subarray(frameBytes))
          meter.see({ seconds: seen++ / SAMPLED_FPS, rgb: unread.subarray(0, frameBytes) });
        onProgress?.(video.seconds ? seen / SAMPLED_FPS / video.seconds : 0);
      }
      onProgress?.(1);
      return meter.report();
    },
  );
}
