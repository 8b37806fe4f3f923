import { type AudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Output, Playing } from './director';
import { createEffectPlayers } from './effectPlayers';
import { MUSIC, type Music } from './library';
import { attempt, buildPlayer } from './nativePlayer';
import { allVariantsOf, sourceOf, variantOf } from './sources';
import { createVoicePlayer } from './voicePlayer';

export function createAudioOutput(): Output {
  setAudioModeAsync({
    // Parents keep phones on silent, and the app has a switch of its own.
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    // Otherwise each sound takes Android's audio focus, which pauses our own video.
    interruptionMode: 'mixWithOthers',
  }).catch(() => undefined);
  const playVoice = createVoicePlayer();
  const effects = createEffectPlayers();
  let musicPlayer: AudioPlayer | undefined;

  function music(name: Music): Playing {
    attempt(() => {
      if (musicPlayer) musicPlayer.replace(MUSIC[name]);
      else musicPlayer = buildPlayer(MUSIC[name]);
      musicPlayer.loop = true;
      musicPlayer.play();
    });
    return {
      stop: () => attempt(() => musicPlayer?.pause()),
      setVolume: (volume) => attempt(() => musicPlayer && (musicPlayer.volume = volume)),
    };
  }

  return {
    voice: (utterance, language, onEnd) => playVoice(() => sourceOf(utterance, language), onEnd),
    music,
    effect: (effect, volume) => effects.play(variantOf(effect), volume),
    warm: (wanted) => effects.load(allVariantsOf(wanted)),
    stopEffects: effects.stop,
  };
}
