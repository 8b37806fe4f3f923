/** A sound that a page asked for, and its state whenever it is read. */
export type PlayedSound = {
  readonly path: string;
  startedAt?: number;
  isSounding: () => boolean;
  volume: () => number;
};

declare global {
  interface Window {
    played: PlayedSound[];
  }
}

/** Runs in a page before the app does, and lists its sounds. A line is listed as it is asked for, to keep lines in order. */
export function listenToSound(): void {
  window.played = [];
  const paths = new WeakMap<object, string>();
  const gains = new WeakMap<AudioNode, GainNode>();
  const ended = new WeakSet<AudioNode>();

  const { fetch } = window;
  window.fetch = (input, init) => {
    const path = String(input);
    if (path.includes('assets/voice/'))
      window.played.push({ path, isSounding: () => false, volume: () => 0 });
    return fetch(input, init);
  };

  const { arrayBuffer } = Response.prototype;
  Response.prototype.arrayBuffer = async function () {
    const bytes = await arrayBuffer.call(this);
    paths.set(bytes, this.url);
    return bytes;
  };

  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
    const buffer = await decodeAudioData.call(this, bytes);
    paths.set(buffer, paths.get(bytes) ?? '');
    return buffer;
  };

  const source = AudioBufferSourceNode.prototype;
  const { connect, start, stop } = source;
  source.connect = function (this: AudioNode, gain: GainNode) {
    gains.set(this, gain);
    return Reflect.apply(connect, this, [gain]);
  } as typeof connect;
  source.start = function () {
    const path = paths.get(this.buffer ?? {}) ?? '';
    const state = {
      startedAt: performance.now(),
      isSounding: () => !ended.has(this) && this.context.state === 'running',
      volume: () => gains.get(this)?.gain.value ?? 0,
    };
    const asked = window.played.findLast(
      (sound) => sound.startedAt === undefined && path.endsWith(sound.path),
    );
    if (asked) Object.assign(asked, state);
    // A line that is not listed by now was forgotten while it loaded.
    else if (!path.includes('assets/voice/')) window.played.push({ path, ...state });
    start.call(this);
  };
  source.stop = function () {
    ended.add(this);
    stop.call(this);
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.played.push({
      path: this.src,
      startedAt: performance.now(),
      isSounding: () => !this.paused && !this.muted,
      volume: () => this.volume,
    });
    return play.call(this);
  };
}
