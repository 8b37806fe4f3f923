import { create } from 'zustand';

import type { Language } from '@/constants/languages';

import type { Line, Speaker } from '../voice/line';
import type { Effect, Music } from './library';

/** What can take the one voice: a guide's line, a sound such as an animal's call, or a downloaded file. */
export type Utterance = Line | Effect | { readonly uri: string };

export type Playing = { readonly stop: () => void; readonly setVolume: (volume: number) => void };

/** What plays the sounds. None of these may throw, and `onEnd` comes once, never during the call, even if the clip fails. */
export type Output = {
  readonly voice: (utterance: Utterance, language: Language, onEnd: () => void) => Playing;
  readonly music: (music: Music) => Playing;
  readonly effect: (effect: Effect, volume: number) => void;
  readonly warm: (effects: readonly Effect[]) => void;
  readonly stopEffects: () => void;
};

type Surroundings = { readonly audible: () => boolean; readonly language: () => Language };

export type Sounding = {
  /** Whose mouth moves. */
  readonly speaker: Speaker | null;
  readonly talking: boolean;
  /** 1, or less while everything fades away. A video player follows it. */
  readonly volume: number;
};

export type Director = {
  readonly attach: (output: Output) => void;
  /** Says these in turn, in place of whatever was being said. */
  readonly speak: (...utterances: Utterance[]) => void;
  /** Says these once the line that is playing ends, in place of any that were waiting. */
  readonly speakNext: (...utterances: Utterance[]) => void;
  /** Says a line that only `hush` cuts short, and reports its end. The newest of what is asked meanwhile follows it. */
  readonly speakWhole: (line: Line, onSaid: () => void) => void;
  readonly stopSpeaking: () => void;
  readonly effect: (effect: Effect) => void;
  /** Loads effects that must start without delay. */
  readonly warm: (effects: readonly Effect[]) => void;
  readonly playMusic: (music: Music) => void;
  readonly stopMusic: () => void;
  /** Fades all sound away. Nothing new starts until `hush`. */
  readonly fadeOut: (ms: number) => void;
  readonly hush: () => void;
};

const QUIET: Sounding = { speaker: null, talking: false, volume: 1 };
const MUSIC_UNDER_VOICE = 0.35;
const FADE_STEP_MS = 100;

export const useSounding = create<Sounding>(() => QUIET);

/** Decides what may sound: one voice at a time, the newest wins, and music dips beneath it. */
export function createDirector({ audible, language }: Surroundings): Director {
  let output: Output | undefined;
  let voice: Playing | undefined;
  let music: Playing | undefined;
  let waiting: Utterance[] = [];
  let onWholeSaid: (() => void) | undefined;
  let fade: ReturnType<typeof setInterval> | undefined;

  function mayStart(): boolean {
    return audible() && fade === undefined;
  }

  function update(change: Partial<Sounding>): void {
    useSounding.setState(change);
    const { volume, talking } = useSounding.getState();
    voice?.setVolume(volume);
    music?.setVolume(volume * (talking ? MUSIC_UNDER_VOICE : 1));
  }

  function sayWhatWaits(): void {
    voice?.stop();
    const next = mayStart() ? waiting.shift() : undefined;
    voice = next === undefined ? undefined : output?.voice(next, language(), endVoice);
    const speaker = voice && typeof next === 'object' && 'speaker' in next ? next.speaker : null;
    update({ speaker, talking: voice !== undefined });
  }

  function endVoice(): void {
    onWholeSaid?.();
    onWholeSaid = undefined;
    sayWhatWaits();
  }

  function speak(...utterances: Utterance[]): void {
    waiting = utterances;
    if (!onWholeSaid) sayWhatWaits();
  }

  function stopMusic(): void {
    music?.stop();
    music = undefined;
  }

  return {
    attach(attached) {
      output = attached;
    },
    speak,
    speakNext(...utterances) {
      waiting = utterances;
      if (!voice) sayWhatWaits();
    },
    speakWhole(line, onSaid) {
      if (onWholeSaid) return;
      speak(line);
      if (voice) onWholeSaid = onSaid;
    },
    stopSpeaking: () => speak(),
    effect(effect) {
      if (mayStart()) output?.effect(effect, useSounding.getState().volume);
    },
    warm: (effects) => output?.warm(effects),
    playMusic(piece) {
      stopMusic();
      if (mayStart()) music = output?.music(piece);
      update({});
    },
    stopMusic,
    fadeOut(ms) {
      clearInterval(fade);
      fade = setInterval(() => {
        const volume = Math.max(0, useSounding.getState().volume - FADE_STEP_MS / ms);
        update({ volume });
        if (volume === 0) clearInterval(fade);
      }, FADE_STEP_MS);
    },
    hush() {
      clearInterval(fade);
      fade = undefined;
      onWholeSaid = undefined;
      waiting = [];
      voice?.stop();
      voice = undefined;
      stopMusic();
      output?.stopEffects();
      update(QUIET);
    },
  };
}
