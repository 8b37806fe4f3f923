import type { Clock } from './clock';
import { SharedObject, unusedClass } from './nativeModule';

const CLIP_MS = 1500;
const VIDEO_MS = 6000;

type Source = { readonly uri?: string } | null;

/** What a phone's speaker and screen were asked to play. */
export class MediaLog {
  playersBuilt = 0;
  readonly sounds: string[] = [];
  readonly videos: string[] = [];
}

export function audioModule(clock: Clock, log: MediaLog): object {
  class AudioPlayer extends SharedObject {
    loop = false;
    #ending: number | undefined;
    #source: Source;

    constructor(source: Source) {
      super();
      this.#source = source;
      log.playersBuilt++;
    }
    play(): void {
      log.sounds.push(this.#source?.uri ?? '');
      this.pause();
      const report = (status: object) => () => this.emit('playbackStatusUpdate', status);
      clock.after(0, report({ playing: true }));
      if (!this.loop) this.#ending = clock.after(CLIP_MS, report({ didJustFinish: true }));
    }
    pause(): void {
      clock.cancel(this.#ending);
    }
    replace(source: Source): void {
      this.#source = source;
    }
    async seekTo(): Promise<void> {}
    setPlaybackRate(): void {}
    remove(): void {}
  }
  return {
    AudioPlayer,
    AudioRecorder: unusedClass(),
    AudioPlaylist: unusedClass(),
    AudioStream: unusedClass(),
  };
}

export function videoModule(clock: Clock, log: MediaLog, exists: (uri: string) => boolean): object {
  class VideoPlayer extends SharedObject {
    status = 'loading';
    readonly __expo_shared_object_id__ = 1;
    #ending: number | undefined;
    readonly #uri: string;

    constructor(source: Source) {
      super();
      this.#uri = source?.uri ?? '';
      clock.after(50, () => {
        this.status = exists(this.#uri) ? 'readyToPlay' : 'error';
        this.emit('statusChange', { status: this.status });
      });
    }
    play(): void {
      log.videos.push(this.#uri);
      this.#ending = clock.after(VIDEO_MS, () => this.emit('playToEnd'));
      clock.after(0, () => this.emit('playingChange', { isPlaying: true }));
    }
    pause(): void {
      clock.cancel(this.#ending);
      clock.after(0, () => this.emit('playingChange', { isPlaying: false }));
    }
    replace(): void {}
  }
  return { VideoPlayer, VideoThumbnail: unusedClass() };
}
