import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { PYTHON, TOOLS_DIR } from './install';

/** A Python file of this folder. */
type Model = 'kokoro' | 'antalia' | 'listener';

export interface Models {
  /** Calls a model, loading it first if need be. Without a request it only loads. */
  ask<Answer>(model: Model, request?: object): Promise<Answer>;
  close(): void;
}

/** Starts a process that holds the models. It answers requests one at a time, in order. */
export function startModels(): Models {
  const child = spawn(PYTHON, ['-B', join(__dirname, 'bridge.py'), TOOLS_DIR], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, OMP_NUM_THREADS: '1', PYTHONUTF8: '1' },
  });
  // A process that has stopped is reported by the missing answer.
  child.stdin.on('error', () => {});
  const answers = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  return {
    async ask<Answer>(model: Model, request?: object): Promise<Answer> {
      child.stdin.write(`${JSON.stringify([model, request])}\n`);
      const answer = await answers.next();
      if (answer.done)
        throw new Error(`The speech models stopped. Delete ${TOOLS_DIR} to set them up afresh.`);
      const { value, error } = JSON.parse(answer.value) as { value: Answer; error?: string };
      if (error !== undefined) throw new Error(error);
      return value;
    },
    close: () => void child.stdin.end(),
  };
}
