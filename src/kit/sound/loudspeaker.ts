import { type AudioPlayer, type AudioSource, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Language } from '@/constants/languages';
import { pick } from '@/utils/random';

import { clipOf } from './clips';
import type { Output, Playing, Utterance } from './director';
import { type Effect, EFFECTS, MUSIC } from './library';

/** Android stalls at about 40 players. */
const MOST_EFFECT_PLAYERS = 14;
/** An interrupted player never reports its end, so the voice is freed when it has been silent this long. */
const STALL_MS = 2500;

/** A sound that fails must never stop play. */
function attempt<Result>(action: () => Result): Result | undefined {
  try {
    return action();
  } catch {
    return undefined;
  }
}

function openPlayer(source: AudioSource): AudioPlayer {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

function closePlayer(player: AudioPlayer): void {
  attempt(() => {
    player.pause();
    player.remove();
    player.release();
  });
}

function play(source: () => AudioSource, prepare: (player: AudioPlayer) => void): Playing {
  const player = attempt(() => openPlayer(source()));
  if (!player) return { stop: () => undefined, setVolume: () => undefined };
  attempt(() => {
    prepare(player);
    player.play();
  });
  return { stop: () => closePlayer(player), setVolume: (volume) => attempt(() => (player.volume = volume)) };
}

function variantOf(effect: Effect): number {
  return pick<number>(EFFECTS[effect], Math.random);
}

function sourceOf(utterance: Utterance, language: Language): AudioSource {
  if (typeof utterance === 'string') return variantOf(utterance);
  return 'uri' in utterance ? utterance : clipOf(utterance.id, language);
}

function voice(utterance: Utterance, language: Language, onEnd: () => void): Playing {
  let stall = setTimeout(onEnd, STALL_MS);
  let subscription: { remove: () => void } | undefined;
  const playing = play(
    () => sourceOf(utterance, language),
    (player) => {
      subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.didJustFinish) return onEnd();
        if (!status.playing) return;
        clearTimeout(stall);
        stall = setTimeout(onEnd, STALL_MS);
      });
    },
  );
  return {
    setVolume: playing.setVolume,
    stop() {
      clearTimeout(stall);
      subscription?.remove();
      playing.stop();
    },
  };
}

/** Least recently used first. */
const effectPlayers = new Map<number, AudioPlayer>();

function effectPlayer(source: number): AudioPlayer {
  const player = effectPlayers.get(source) ?? openPlayer(source);
  effectPlayers.delete(source);
  effectPlayers.set(source, player);
  for (const [oldest, spare] of effectPlayers) {
    if (effectPlayers.size <= MOST_EFFECT_PLAYERS) break;
    effectPlayers.delete(oldest);
    closePlayer(spare);
  }
  return player;
}

export function openLoudspeaker(): Output {
  setAudioModeAsync({
    // Parents keep phones on silent, and the app has a switch of its own.
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    // Otherwise each sound takes Android's audio focus, which pauses our own video.
    interruptionMode: 'mixWithOthers',
  }).catch(() => undefined);
  return {
    voice,
    music: (music) =>
      play(
        () => MUSIC[music],
        (player) => (player.loop = true),
      ),
    effect(effect, volume) {
      attempt(() => {
        const player = effectPlayer(variantOf(effect));
        player.volume = volume;
        if (player.currentTime === 0) return player.play();
        // A phone seeks on another thread, and a player still at its end would not start.
        player.seekTo(0).then(
          () => effectPlayers.size > 0 && attempt(() => player.play()),
          () => undefined,
        );
      });
    },
    warm: (effects) =>
      effects.flatMap((effect) => EFFECTS[effect]).forEach((source) => attempt(() => effectPlayer(source))),
    stopEffects() {
      effectPlayers.forEach(closePlayer);
      effectPlayers.clear();
    },
  };
}
