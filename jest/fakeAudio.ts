/** Every player made so far. Tests read it through `jest.requireMock('expo-audio')`. */
export const players: FakePlayer[] = [];

class FakePlayer {
  playing = false;
  released = false;
  currentTime = 0;
  volume = 1;
  loop = false;
  private listener?: (status: object) => void;

  constructor(readonly source: unknown) {}

  play() {
    if (this.released) throw new Error('The player was released');
    this.playing = true;
  }
  pause() {
    this.playing = false;
  }
  remove() {}
  release() {
    this.released = true;
  }
  async seekTo(seconds: number) {
    this.currentTime = seconds;
  }
  addListener(_event: string, listener: (status: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }
  finish() {
    this.playing = false;
    this.listener?.({ didJustFinish: true, playing: false });
  }
}

export function createAudioPlayer(source: unknown) {
  const player = new FakePlayer(source);
  players.push(player);
  return player;
}

export async function setAudioModeAsync() {}
