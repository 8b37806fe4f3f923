import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { Language } from '@/constants/languages';

import type { Delivery } from '../cast';
import type { Reading } from '../reading';
import { PYTHON, TOOLS_DIR, VOICES_DIR } from './install';

const STYLE_LENGTH = 256;
/** A voice file has one style for each length of sentence, up to this many phonemes. */
const MOST_PHONEMES = 510;

export interface Models {
  /** Writes raw 32-bit float samples at 24 kHz. */
  speak(reading: Reading, delivery: Delivery, file: string): Promise<void>;
  /** Transcribes each file alone, padded to at least `window` seconds. */
  hear(files: readonly string[], language: Language, window: number): Promise<string[]>;
  close(): void;
}

function blend(voices: readonly string[], phonemeCount: number): number[] {
  const files = voices.map((voice) => readFileSync(join(VOICES_DIR, `${voice}.bin`)));
  return Array.from({ length: STYLE_LENGTH }, (_, index) => {
    const offset = ((phonemeCount - 1) * STYLE_LENGTH + index) * Float32Array.BYTES_PER_ELEMENT;
    return files.reduce((sum, file) => sum + file.readFloatLE(offset), 0) / files.length;
  });
}

/** The first half of a Kokoro style sets the timbre, and the second half the rhythm and melody. */
function styleOf({ timbre, melody }: Delivery, phonemeCount: number): number[] {
  const half = STYLE_LENGTH / 2;
  return [...blend(timbre, phonemeCount).slice(0, half), ...blend(melody, phonemeCount).slice(half)];
}

/** Starts a process that holds Kokoro and Whisper. It answers one request at a time. */
export function startModels(): Models {
  const child = spawn(PYTHON, [join(__dirname, 'bridge.py'), TOOLS_DIR], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, OMP_NUM_THREADS: '1', PYTHONUTF8: '1' },
  });
  const answers = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function ask<Answer>(action: string, request: object): Promise<Answer> {
    child.stdin.write(`${JSON.stringify([action, request])}\n`);
    const answer = await answers.next();
    if (answer.done) throw new Error(`The speech models stopped. Delete ${TOOLS_DIR} to set them up afresh.`);
    return JSON.parse(answer.value) as Answer;
  }

  return {
    async speak(reading, delivery, file) {
      const { phonemes } = reading;
      if (phonemes.length > MOST_PHONEMES) throw new Error('The line is too long for one clip: split it.');
      const style = styleOf(delivery, phonemes.length);
      // Raising the formants by resampling also hurries the speech, so the model speaks that much slower.
      const speed = delivery.speed / delivery.formants;
      await ask('speak', { ...reading, style, speed, pitch: delivery.pitch / delivery.formants, file });
    },
    hear: (files, language, window) => ask('hear', { files, language, window }),
    close: () => void child.stdin.end(),
  };
}
