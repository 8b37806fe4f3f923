import { declareLines, ela } from '../../voice/line';
import { createAudioOutput } from '../audioOutput';
import { EFFECTS } from '../library';

const { players } = jest.requireMock('expo-audio');
const { hello, bye } = declareLines('test', { hello: ela('Hello', 'Merhaba'), bye: ela('Bye', 'Hoşça kal') });
const sounding = () => players.filter(({ playing }) => playing);

beforeEach(() => {
  jest.useFakeTimers();
  players.length = 0;
});
afterEach(() => jest.useRealTimers());

it('plays every line on one player, in the language asked for', () => {
  const output = createAudioOutput();
  const onEnd = jest.fn();
  const first = output.voice(hello, 'tr', onEnd);
  expect(sounding()).toMatchObject([{ source: 'assets/voice/tr/test-hello.m4a' }]);
  jest.advanceTimersByTime(900);
  players[0].finish();
  expect(onEnd).toHaveBeenCalledTimes(1);
  first.stop();
  const second = output.voice(bye, 'en', onEnd);
  expect(players).toMatchObject([{ source: 'assets/voice/en/test-bye.m4a', playing: true }]);
  second.stop();
  expect([sounding(), jest.getTimerCount()]).toEqual([[], 0]);
});

it('does not take the last clip’s end for the new one’s', () => {
  const output = createAudioOutput();
  const onEnd = jest.fn();
  output.voice(hello, 'en', onEnd).stop();
  output.voice(bye, 'en', onEnd);
  players[0].report({ didJustFinish: true });
  expect(onEnd).not.toHaveBeenCalled();
});

it('waits for a clip that is slow to load, and frees the voice when a phone call silences it', () => {
  const onEnd = jest.fn();
  createAudioOutput().voice(hello, 'en', onEnd);
  players[0].report({ playing: true, isBuffering: true });
  jest.advanceTimersByTime(10_000);
  players[0].report({ playing: true });
  expect(onEnd).not.toHaveBeenCalled();
  jest.advanceTimersByTime(3000);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('skips a clip that cannot be read', () => {
  const onEnd = jest.fn();
  createAudioOutput().voice({ uri: 'file:///damaged.m4a' }, 'en', onEnd);
  players[0].report({ error: 'Source error' });
  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('rewinds a note as it ends, so that it starts at once when it is next wanted', async () => {
  const output = createAudioOutput();
  output.effect('note1', 1);
  players[0].finish();
  await jest.advanceTimersByTimeAsync(0);
  expect(players).toMatchObject([{ playing: false, currentTime: 0 }]);
  output.effect('note1', 1);
  expect(players).toMatchObject([{ playing: true }]);
});

it('starts a sounding note afresh, unless it is hushed meanwhile', async () => {
  const output = createAudioOutput();
  output.effect('note1', 1);
  players[0].currentTime = 0.4;
  output.effect('note1', 1);
  await jest.advanceTimersByTimeAsync(0);
  expect(players).toMatchObject([{ playing: true, currentTime: 0 }]);
  output.effect('note1', 1);
  output.stopEffects();
  await jest.advanceTimersByTimeAsync(0);
  expect(sounding()).toEqual([]);
});

it('builds few players however many effects are played, and keeps them through a hush', async () => {
  const output = createAudioOutput();
  for (const effect of Object.keys(EFFECTS)) output.effect(effect, 1);
  const built = players.length;
  expect(built).toBeLessThan(20);
  output.stopEffects();
  output.warm(['tap', 'note1']);
  await jest.advanceTimersByTimeAsync(1000);
  expect([players.length, sounding()]).toEqual([built, []]);
  expect(players).toContainEqual(expect.objectContaining({ source: EFFECTS.note1[0] }));
});
