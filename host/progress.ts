/** Told which step is running and, for a long one, how much of it is done, from 0 to 1. */
export type Progress = (step: string, done?: number) => void;

export const QUIET: Progress = () => undefined;

/** A terminal gets one line a step, redrawn in place. A log gets a line for each quarter. */
export function progressOn(stream: NodeJS.WriteStream): Progress {
  const stride = stream.isTTY ? 1 : 25;
  let last = { step: '', line: '' };
  return (step, done) => {
    const percent = Math.floor((Math.min(1, done ?? 0) * 100) / stride) * stride;
    const line = done === undefined ? step : `${String(percent).padStart(3)}% ${step}`;
    if (line === last.line) return;
    if (stream.isTTY && step === last.step)
      stream.moveCursor(0, -Math.ceil(last.line.length / (stream.columns || 80)));
    stream.write(`${line}\n`);
    last = { step, line };
  };
}
