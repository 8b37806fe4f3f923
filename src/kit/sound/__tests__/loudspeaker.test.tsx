import { declareLines, ela } from '../../voice/line';
import { EFFECTS } from '../library';
import { openLoudspeaker } from '../loudspeaker';

const { players } = jest.requireMock('expo-audio');
const { hello } = declareLines('test', { hello: ela('Hello', 'Merhaba') });
const held = () => players.filter(({ released }) => !released);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('plays a line’s clip in the language asked for, and releases the player afterwards', () => {
  const onEnd = jest.fn();
  const playing = openLoudspeaker().voice(hello, 'tr', onEnd);
  expect(held()).toMatchObject([{ source: 'assets/voice/tr/test-hello.m4a', playing: true }]);
  held()[0].finish();
  expect(onEnd).toHaveBeenCalledTimes(1);
  playing.stop();
  expect([held(), jest.getTimerCount()]).toEqual([[], 0]);
});

it('frees the voice when a phone call silences it without a word', () => {
  const onEnd = jest.fn();
  const playing = openLoudspeaker().voice(hello, 'en', onEnd);
  jest.advanceTimersByTime(3000);
  expect(onEnd).toHaveBeenCalledTimes(1);
  playing.stop();
});

it('holds few players however many effects are played, and none once hushed', () => {
  const loudspeaker = openLoudspeaker();
  for (const effect of Object.keys(EFFECTS)) loudspeaker.effect(effect, 1);
  expect(held().length).toBeGreaterThan(8);
  expect(held().length).toBeLessThan(20);
  loudspeaker.stopEffects();
  expect(held()).toEqual([]);
});
