import { Midi } from '@tonejs/midi';

/** General MIDI program numbers. */
const PROGRAMS = {
  piano: 0,
  celesta: 8,
  musicBox: 10,
  marimba: 12,
  cello: 42,
  pizzicato: 45,
  harp: 46,
  kalimba: 108,
  woodblock: 115,
};

export interface Part {
  instrument: keyof typeof PROGRAMS;
  /** One step a word: a note (`C5`), a chord (`C5+E5`) or a rest (`-`). Bar lines (`|`) take no time. */
  notes: string;
  stepSeconds?: number;
  /** How long each key stays down. */
  holdSeconds?: number;
  /** From 0 to 1. A light touch is mellower as well as quieter. */
  touch?: number;
}

export function toMidi(parts: readonly Part[]): Midi {
  const midi = new Midi();
  parts.forEach(({ instrument, notes, stepSeconds = 0.1, holdSeconds = 1.5, touch = 0.5 }, channel) => {
    const track = midi.addTrack();
    track.channel = channel;
    track.instrument.number = PROGRAMS[instrument];
    const steps = notes.split(/[\s|]+/).filter(Boolean);
    steps.forEach((step, index) => {
      if (step === '-') return;
      for (const name of step.split('+')) {
        if (!/^[A-G][#b]?\d$/.test(name))
          throw new Error(`"${name}" in "${notes}" is not a note such as C5.`);
        track.addNote({ name, time: index * stepSeconds, duration: holdSeconds, velocity: touch });
      }
    });
  });
  return midi;
}
