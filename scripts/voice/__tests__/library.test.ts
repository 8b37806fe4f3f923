import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFaults } from '../audit';
import type { Cue } from '../cues';
import { engineOf } from '../engines';
import { Library } from '../library';
import { recordingSheet, takeInRecordings } from '../recordings';
import { renderCues, type Studio } from '../render';

// Mastering needs ffmpeg. This stand-in copies the file, and fails as ffmpeg does on one that is not audio.
jest.mock('../master', () => ({
  async master([, input]: string[], output: string) {
    const fs = jest.requireActual('node:fs');
    if (input!.endsWith('.txt')) throw Object.assign(new Error('ffmpeg failed'), { stderr: 'Invalid data' });
    fs.copyFileSync(input, output);
  },
}));

const ball: Cue = { name: 'en/a-ball', language: 'en', speaker: 'ela', words: 'A red ball.' };
const kite: Cue = { ...ball, name: 'en/a-kite', words: 'A "blue" kite.' };
const reworded = { ...ball, words: 'A big ball.' };

let folder: string;
let performed: string[];
const open = () => new Library(join(folder, 'voice'));
const clipOf = (cue: Cue) => readFileSync(open().fileOf(cue.name), 'utf8');
const faults = (...cues: Cue[]) => findFaults(cues, open()).map(({ fault }) => fault);

/** Renders clips whose content is what the recogniser will hear. */
function render(cues: Cue[], say = (cue: Cue, _take: number) => cue.words, goOn = () => true) {
  const studio: Studio = {
    async perform(cue, take) {
      const file = join(folder, `take-${performed.push(`${cue.name} ${take}`)}`);
      writeFileSync(file, say(cue, take));
      return file;
    },
    hear: async (files) =>
      files.map((file) => {
        const heard = readFileSync(file, 'utf8');
        return { heard, languageOdds: heard.startsWith('¿') ? 0 : 1 };
      }),
  };
  return renderCues(cues, open(), [studio, studio], goOn);
}

function record(...files: string[]) {
  mkdirSync(join(folder, 'takes/en'), { recursive: true });
  files.forEach((file) => writeFileSync(join(folder, 'takes/en', file), 'a person'));
  return takeInRecordings(join(folder, 'takes'), [ball, kite], open(), folder);
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'voice-test-'));
  performed = [];
});
afterEach(() => rmSync(folder, { recursive: true }));

test('missing, stale and orphaned clips are found', async () => {
  expect(faults(ball)).toEqual(['missing']);
  await render([ball]);
  expect(faults(ball)).toEqual([]);
  expect(faults(reworded)).toEqual(['stale']);
  expect(faults({ ...ball, speaker: 'bobi' })).toEqual(['stale']);
  expect(faults()).toEqual(['orphaned']);
  open().remove(ball.name);
  expect(faults()).toEqual([]);
});

test('only changed lines are rendered again', async () => {
  await render([ball, kite]);
  performed = [];
  await render([reworded, kite]);
  expect(performed).toEqual(['en/a-ball 0']);
  expect(clipOf(ball)).toBe('A big ball.');
});

test('a misheard line keeps its best take, and is not tried for ever', async () => {
  const mumble = (_: Cue, take: number) => (take === 1 ? 'A red bell.' : 'Hmm.');
  await render([ball], mumble);
  await render([ball], mumble);
  expect(performed).toHaveLength(engineOf('en').takes.en);
  expect(clipOf(ball)).toBe('A red bell.');
});

test('a take with the right words is made again if it sounds foreign', async () => {
  await render([ball], (cue, take) => (take === 0 ? `¿${cue.words}` : cue.words));
  expect([performed.length, clipOf(ball)]).toEqual([2, ball.words]);
});

test('a run that is stopped goes on from the next take', async () => {
  await render(
    [ball],
    () => 'Hmm.',
    () => performed.length === 0,
  );
  await render([ball]);
  expect(performed).toEqual(['en/a-ball 0', 'en/a-ball 1']);
});

test('a line that cannot be rendered does not stop the others', async () => {
  const errors = await render([ball, kite], (cue) => {
    if (cue === ball) throw new Error('Too long.');
    return cue.words;
  });
  expect(errors).toEqual(['en/a-ball could not be rendered. Too long.']);
  expect(faults(ball, kite)).toEqual(['missing']);
});

test('a recording wins, and outlives a change of words and the end of its line', async () => {
  await render([ball]);
  expect(await record('a-ball.mp3')).toEqual([]);
  await render([reworded]);
  expect(clipOf(ball)).toBe('a person');
  expect([faults(ball), faults(reworded), faults()]).toEqual([
    [],
    ['outdatedRecording'],
    ['orphanedRecording'],
  ]);
  expect(recordingSheet([ball, kite], open()).split('\r\n').slice(1, 3)).toEqual([
    '"en","ela","en/a-ball.wav","A red ball.","yes"',
    '"en","ela","en/a-kite.wav","A ""blue"" kite.","no"',
  ]);
});

test('deleting a recording brings the rendered voice back', async () => {
  await record('a-ball.wav');
  rmSync(open().fileOf(ball.name));
  await render([ball]);
  expect(clipOf(ball)).toBe(ball.words);
});

test('a file put in place by hand is reported and never overwritten', async () => {
  await render([ball]);
  writeFileSync(open().fileOf(ball.name), 'by hand');
  await render([reworded]);
  expect([clipOf(ball), faults(ball), faults()]).toEqual(['by hand', ['unknown'], ['unknown']]);
});

test('bad recordings are refused by name, and the good ones are taken in', async () => {
  expect(await record('a-ball.txt', 'a-kite.wav', 'nobody.wav')).toEqual([
    expect.stringMatching(/a-ball\.txt .* could not be read as audio/),
    expect.stringMatching(/nobody\.wav .* No line has that name/),
  ]);
  expect(open().names()).toEqual([kite.name]);
});

test('two files for one line are both refused', async () => {
  expect(await record('a-ball.wav', 'a-ball.mp3')).toHaveLength(2);
  expect(existsSync(open().fileOf(ball.name))).toBe(false);
});

test('a damaged manifest stops the script', async () => {
  await render([ball]);
  writeFileSync(join(folder, 'voice/manifest.json'), '{ oops');
  expect(open).toThrow('is damaged');
});
