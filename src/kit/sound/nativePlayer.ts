import { type AudioPlayer, type AudioSource, createAudioPlayer } from 'expo-audio';

/** A sound that fails must never stop play. Gives whether it worked. */
export function attempt(action: () => void): boolean {
  try {
    action();
    return true;
  } catch {
    return false;
  }
}

/** On Android, building, playing, pausing and reading a player each block the script thread, so players are kept. */
export function buildPlayer(source: AudioSource): AudioPlayer {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}
