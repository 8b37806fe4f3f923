import { Asset } from 'expo-asset';

import { cached } from '@/utils/cached';

import type { Output, Playing } from './director';
import { MUSIC } from './library';
import { allVariantsOf, type SoundSource, sourceOf, variantOf } from './sources';
import { audioContext } from './webAudioContext';

/** A context that is interrupted never reports a clip's end, so a timer does, this long after it is due. */
const END_MARGIN_MS = 250;

async function decode(source: SoundSource): Promise<AudioBuffer> {
  const response = await fetch(typeof source === 'object' ? source.uri : Asset.fromModule(source).uri);
  return audioContext().decodeAudioData(await response.arrayBuffer());
}

type PlayOptions = { readonly loop?: boolean; readonly onEnd?: () => void };

/** Starts whenever the clip has loaded, however late, unless it was stopped first. */
function play(clip: Promise<AudioBuffer>, { loop = false, onEnd }: PlayOptions): Playing {
  const context = audioContext();
  const volume = context.createGain();
  let node: AudioBufferSourceNode | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function stop(): void {
    if (stopped) return;
    stopped = true;
    clearTimeout(timeout);
    node?.stop();
    volume.disconnect();
  }
  function end(): void {
    if (stopped) return;
    stop();
    onEnd?.();
  }
  function start(buffer: AudioBuffer): void {
    if (stopped) return;
    node = new AudioBufferSourceNode(context, { buffer, loop });
    node.onended = end;
    node.connect(volume).connect(context.destination);
    node.start();
    if (!loop) timeout = setTimeout(end, buffer.duration * 1000 + END_MARGIN_MS);
  }
  clip.then(start, end);
  return { stop, setVolume: (level) => void (volume.gain.value = level) };
}

export function createAudioOutput(): Output {
  const decodedEffects = new Map<number, Promise<AudioBuffer>>();
  const playingEffects = new Map<number, Playing>();

  function decodeEffect(source: number): Promise<AudioBuffer> {
    const clip = cached(decodedEffects, source, () => decode(source));
    // It is asked for again next time, when the connection may be back.
    clip.catch(() => decodedEffects.delete(source));
    return clip;
  }

  return {
    voice: (utterance, language, onEnd) => play(decode(sourceOf(utterance, language)), { onEnd }),
    music: (name) => play(decode(MUSIC[name]), { loop: true }),
    effect(effect, volume) {
      const source = variantOf(effect);
      // As on a phone, a sound starts afresh and never piles up on itself.
      playingEffects.get(source)?.stop();
      const playing = play(decodeEffect(source), {});
      playing.setVolume(volume);
      playingEffects.set(source, playing);
    },
    warm: (effects) => allVariantsOf(effects).forEach((source) => void decodeEffect(source)),
    stopEffects() {
      playingEffects.forEach((playing) => playing.stop());
      playingEffects.clear();
    },
  };
}
