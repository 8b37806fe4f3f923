import type { AudioPlayer, AudioStatus } from 'expo-audio';

import type { Playing } from './director';
import { attempt, buildPlayer } from './nativePlayer';
import type { SoundSource } from './sources';

/** An interrupted player never reports its end, so the voice is freed when it has been silent this long. */
const STALL_MS = 2500;
const LONGEST_LOAD_MS = 30_000;
/** No clip is this short, so an end reported sooner belongs to the clip before. */
const SHORTEST_CLIP_MS = 150;

type PlayVoice = (source: () => SoundSource, onEnd: () => void) => Playing;

/** Plays every line on one player. Stop each clip before the next. */
export function createVoicePlayer(): PlayVoice {
  let player: AudioPlayer | undefined;
  let onStatus: ((status: AudioStatus) => void) | undefined;

  function start(source: SoundSource): void {
    if (player) {
      player.replace(source);
    } else {
      player = buildPlayer(source);
      player.addListener('playbackStatusUpdate', (status) => onStatus?.(status));
    }
    player.play();
  }

  return (source, onEnd) => {
    const startedAt = performance.now();
    let sounding = attempt(() => start(source()));
    let timeout = setTimeout(onEnd, sounding ? LONGEST_LOAD_MS : 0);
    onStatus = ({ didJustFinish, error, playing, isBuffering }) => {
      if (error || (didJustFinish && performance.now() - startedAt >= SHORTEST_CLIP_MS)) {
        sounding = false;
        onEnd();
      } else if (playing && !isBuffering) {
        clearTimeout(timeout);
        timeout = setTimeout(onEnd, STALL_MS);
      }
    };
    return {
      setVolume: (volume) => attempt(() => player && (player.volume = volume)),
      stop() {
        clearTimeout(timeout);
        onStatus = undefined;
        if (sounding) attempt(() => player?.pause());
      },
    };
  };
}
