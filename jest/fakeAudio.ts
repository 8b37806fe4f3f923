/** Every player made so far. Tests read it through `jest.requireMock('expo-audio')`. */
export const players: FakePlayer[] = [];

class FakePlayer {
  playing = false;
  currentTime = 0;
  volume = 1;
  loop = false;
  private listener?: (status: object) => void;

  constructor(public source: unknown) {}

  play() {
    this.playing = true;
  }
  pause() {
    this.playing = false;
  }
  replace(source: unknown) {
    this.source = source;
    this.currentTime = 0;
  }
  async seekTo(seconds: number) {
    this.currentTime = seconds;
  }
  addListener(_event: string, listener: (status: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }
  report(status: object) {
    this.listener?.(status);
  }
  finish() {
    this.playing = false;
    this.currentTime = 1;
    this.report({ didJustFinish: true, playing: false });
  }
}

export function createAudioPlayer(source: unknown) {
  const player = new FakePlayer(source);
  players.push(player);
  return player;
}

export async function setAudioModeAsync() {}
