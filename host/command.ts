import { type Command, CommanderError, InvalidArgumentError } from 'commander';

import { Refusal } from './refusal';

export function portNumber(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number up to 65535.');
}

/** Runs a program that has `exitOverride`, explains a failure, and sets the exit code. */
export async function runCommand(program: Command, argv: readonly string[]): Promise<void> {
  // Leaving by `exit` lets unfinished work clear up after itself.
  process.once('SIGINT', () => process.exit(130));
  process.once('SIGTERM', () => process.exit(143));
  // A reader such as `head` may stop listening, and the work still goes on.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  try {
    await program.parseAsync(argv, { from: 'user' });
  } catch (error) {
    process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
    if (error instanceof CommanderError) return;
    // A failed system call, such as on a full disk, already names its cause.
    const explained = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
    console.error(explained ? error.message : error);
  }
}
