import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import sharp from 'sharp';

import { ffmpeg } from '../../scripts/lib/ffmpeg';
import { addItem } from '../add/add';
import { publish } from '../publish/publish';
import { reportOn } from '../review/report';
import { catalogIn, judge, folderPerTest, NOW } from './support';

const at = folderPerTest();
const TITLES = ['--title-tr', 'Yağmur', '--title-en', 'Rain'];
const COMMAND = ['--import', `file://${require.resolve('tsx')}`, resolve('host/index.ts')];
const lavfi = (graph) => ['-f', 'lavfi', '-i', graph];
const CALM = lavfi('color=0x5CB8E4:s=320x180:d=2');
const strobe = (hertz) =>
  lavfi(`color=s=64x48:r=30:d=2,geq=lum='if(mod(floor(N*${hertz}/15),2),235,16)':cb=128:cr=128`);

async function make(name, ...args) {
  await ffmpeg([...args, `file:${join(at.root, name)}`]);
  return join(at.root, name);
}

async function add(file, id = 'rain') {
  const source = { kind: 'video', video: { tr: file, en: file } };
  const entry = await addItem(at.library, { source, id, title: { tr: 'Yağmur', en: 'Rain' } });
  const output = join(entry.folder, 'video.mp4');
  const { streams } = JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_streams', output]),
  );
  return { entry, output, streams, ...(await reportOn(entry)).recordings[0] };
}

async function colourAt(entry, left, top) {
  const thumbnail = sharp(join(entry.folder, 'thumb.jpg'));
  return [...(await thumbnail.extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

function run(args, env = {}) {
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: at.root, ...env } };
  return spawnSync(process.execPath, [...COMMAND, ...args], options);
}

test('a phone’s rotated HEVC film becomes upright H.264 and level AAC, with no trace of where it was made', async () => {
  const sideways = await make(
    'flat.mov',
    ...lavfi('color=blue:s=1920x1080:r=60:d=1,drawbox=w=960:h=1080:c=red:t=fill'),
    ...lavfi('sine=d=1,volume=0.3,aformat=channel_layouts=5.1'),
    ...['-c:v', 'libx265', '-preset', 'ultrafast', '-tag:v', 'hvc1'],
  );
  const file = await make(
    '-İlk "yağmur".MOV',
    ...[
      '-i',
      sideways,
      '-c',
      'copy',
      '-metadata',
      'location=+41.0082+028.9784/',
      '-metadata',
      'title=Private',
    ],
    ...['-metadata:s:v', 'handler_name=Private', '-timecode', '01:00:00:00'],
  );
  // A quarter turn clockwise, as a phone held upright writes it in the track header.
  const film = readFileSync(file);
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    film.writeInt32BE(value, film.lastIndexOf('tkhd', film.indexOf('vmhd')) + 44 + index * 4),
  );
  writeFileSync(file, film);

  const { entry, output, streams, loudness } = await add(file);
  expect(streams).toMatchObject([
    {
      codec_name: 'h264',
      profile: 'Main',
      pix_fmt: 'yuv420p',
      width: 720,
      height: 1280,
      avg_frame_rate: '30/1',
    },
    { codec_name: 'aac', channels: 1 },
  ]);
  expect(streams[0].side_data_list).toBeUndefined();
  expect((await colourAt(entry, 100, 20))[0]).toBeGreaterThan(230);
  expect(Math.abs(loudness.lufs + 18)).toBeLessThan(1);
  const bytes = readFileSync(output, 'latin1');
  expect(bytes.match(/41\.0082|Private|loci|x264 - core/g)).toBeNull();
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test.each(['arib-std-b67', 'smpte2084'])(
  'HDR (%s) keeps its colours on an ordinary screen',
  async (transfer) => {
    const toHdr = `zscale=pin=bt709:tin=bt709:min=smpte170m:rin=tv:p=bt2020:t=${transfer}:m=bt2020nc:npl=203,format=yuv420p10le`;
    const tags = ['-color_trc', transfer, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'];
    const { entry, streams } = await add(
      await make('hdr.mov', ...CALM, '-vf', toHdr, '-c:v', 'libx265', ...tags),
    );
    expect(streams[0]).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
    expect(await colourAt(entry, 9, 9)).toEqual(
      [0x5c, 0xb8, 0xe4].map((value) => expect.closeTo(value, -1.8)),
    );
  },
);

test.each([
  ['odd sides and no sound', 'a.webm', [...CALM, '-vf', 'scale=333:187,setsar=1'], [334, 188]],
  [
    'wide pixels and a silent track',
    'a.mp4',
    [...CALM, ...lavfi('anullsrc=d=2'), '-vf', 'setsar=4/3'],
    [426, 180],
  ],
])('a video with %s works', async (_, name, args, size) => {
  const { streams, loudness } = await add(await make(name, ...args));
  expect(streams.map(({ width, height }) => [width, height])).toEqual([size]);
  expect(loudness).toBeNull();
});

test('each language’s tile comes from its own video', async () => {
  const [tr, en] = [
    await make('tr.mp4', ...lavfi('color=red:s=64x48:d=1')),
    await make('en.mp4', ...lavfi('color=blue:s=64x48:d=1')),
  ];
  await addItem(at.library, {
    source: { kind: 'video', video: { tr, en } },
    title: { tr: 'Yağmur', en: 'Rain' },
  });
  await judge(at.library, 'rain');
  await publish(at.library, at.site, NOW);
  const [{ thumbPath, thumbPathEn }] = catalogIn(at.site).items;
  const colourOf = async (path) => (await sharp(join(at.site, path)).stats()).dominant;
  expect(await colourOf(thumbPath)).toEqual({ r: 248, g: 8, b: 8 });
  expect(await colourOf(thumbPathEn)).toEqual({ r: 8, g: 8, b: 248 });
});

test('quiet speech with one bang is brought up, and the bang held down', async () => {
  const bang = lavfi("aevalsrc='sin(2*PI*440*t)*if(between(t,1,1.004),1,0.03)':d=2");
  const { loudness } = await add(await make('a.mov', ...CALM, ...bang));
  expect(loudness.lufs).toBeGreaterThan(-25);
  expect(loudness.peakDb).toBeLessThan(-2);
});

test('three flashes a second can be approved and five cannot, even when swapped in after adding', async () => {
  const slow = await add(await make('slow.mp4', ...strobe(3)), 'slow');
  const fast = await add(await make('fast.mp4', ...strobe(5)), 'fast');
  expect([slow.flashes.general.perSecond, fast.flashes.general.perSecond]).toEqual([3, 5]);
  await judge(at.library, 'slow');
  await expect(judge(at.library, 'fast')).rejects.toThrow('cannot be approved');
  copyFileSync(fast.output, slow.output);
  await expect(judge(at.library, 'slow')).rejects.toThrow('cannot be approved');
});

test('a bad video is refused by its cause, and nothing is left', async () => {
  const write = (name, bytes) => (writeFileSync(join(at.root, name), bytes), join(at.root, name));
  const half = (file) => readFileSync(file).subarray(0, readFileSync(file).length / 2);
  const busy = lavfi('testsrc2=s=160x90:d=4');
  const cases = [
    [write('a.mov', half(await make('whole.mov', ...busy))), 'cut off'],
    [write('b.mp4', half(await make('whole.mp4', ...busy, '-movflags', '+faststart'))), 'cut off'],
    [write('c.avi', 'words'), 'not a video'],
    [write('d.mp4', "ffconcat version 1.0\nfile 'whole.mp4'\n"), 'not a video'],
    [await make('e.m4a', ...lavfi('sine=d=1')), 'no moving picture'],
    [await make('f.jpg', ...CALM, '-frames:v', '1'), 'not a video'],
    [join(at.root, 'g.mov'), 'There is no file'],
  ];
  for (const [file, cause] of cases) await expect(add(file)).rejects.toThrow(cause);
  expect(readdirSync(at.library)).toEqual([]);
});

describe('the command', () => {
  test('works from where the user stands, shows progress, and publishes only after review', async () => {
    await make('-a b.mov', ...CALM);
    expect(run(['add', 'video', './-a b.mov', ...TITLES])).toMatchObject({
      status: 0,
      stderr: expect.stringContaining('100% Converting -a b.mov'),
    });
    expect(run(['list']).stdout).toMatch(/rain +video +Yağmur \/ Rain +\[waiting for review]/);
    expect(run(['publish', 'site'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No item is approved'),
    });
    await judge(at.library, 'rain');
    expect(run(['publish', 'site']).stdout).toContain('Published  rain, version 1');
    expect(run(['check', 'site'])).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('1 of the 1'),
    });
    writeFileSync(join(at.site, 'catalog.json'), '{"items": [{"id": "a", "kind": "song"}]}');
    expect(run(['check', 'site'])).toMatchObject({
      status: 1,
      stdout: expect.stringMatching(/Entry 1, “a”\s+kind is "song"/),
    });
  });

  test('says so when ffmpeg is missing', async () => {
    await make('a.mov', ...CALM);
    const { status, stderr } = run(['add', 'video', 'a.mov', ...TITLES], { PATH: at.root });
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^Video and sound need ffmpeg.*\n$/)]);
    expect(readdirSync(at.library)).toEqual([]);
  });

  async function interruptAdding(signal) {
    await make('a.mov', ...lavfi('color=s=320x180:d=60'), '-preset', 'ultrafast');
    const env = { ...process.env, INIT_CWD: at.root };
    const args = [...COMMAND, 'add', 'video', 'a.mov', ...TITLES];
    const command = spawn(process.execPath, args, { env, detached: true });
    await once(command.stderr, 'data');
    // A power cut takes ffmpeg too, so the whole group is killed.
    process.kill(signal === 'SIGKILL' ? -command.pid : command.pid, signal);
    return (await once(command, 'exit'))[0];
  }

  test('leaves nothing behind on Ctrl-C', async () => {
    expect(await interruptAdding('SIGINT')).toBe(130);
    expect(readdirSync(at.library)).toEqual([]);
  });

  test('clears what a killed run left', async () => {
    await interruptAdding('SIGKILL');
    expect(readdirSync(at.library)).toEqual([expect.stringMatching(/^\.unfinished-/)]);
    run(['list']);
    expect(readdirSync(at.library)).toEqual([]);
  });
});
