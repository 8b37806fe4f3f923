import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';

import { digest } from '../digest';

/** Only the voice files of this package are used. */
const VOICES_PACKAGE = 'kokoro-js@1.2.1';

export const TOOLS_DIR = join(homedir(), '.cache', 'toddler-learning-garden', 'voice');
export const PYTHON = join(TOOLS_DIR, 'python', 'bin', 'python');
export const VOICES_DIR = join(TOOLS_DIR, 'package', 'voices');

function run(command: string, ...args: string[]): void {
  execFileSync(command, args, { cwd: TOOLS_DIR, stdio: 'inherit' });
}

/** Sets up Python, the models and the voices in the user's cache, unless they are there and current. */
export function installModels(): void {
  const requirements = join(__dirname, 'requirements.txt');
  const prepare = join(__dirname, 'prepare.py');
  const stamp = join(TOOLS_DIR, 'installed');
  const version = digest([VOICES_PACKAGE, readFileSync(requirements), readFileSync(prepare)].join('\n'));
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === version) return;

  console.log(`Setting up the speech models in ${TOOLS_DIR}. This happens once and takes a few minutes.`);
  mkdirSync(TOOLS_DIR, { recursive: true });
  run('python3', '-m', 'venv', 'python');
  run(PYTHON, '-m', 'pip', 'install', '--quiet', '--requirement', requirements);
  run(PYTHON, prepare, TOOLS_DIR);
  run('npm', 'pack', '--silent', VOICES_PACKAGE);
  run('tar', '-xzf', `${VOICES_PACKAGE.replace('@', '-')}.tgz`, 'package/voices');
  writeFileSync(stamp, version);
}

/** A larger recogniser that has no part in choosing takes. Gives its folder's name. */
export function installJudge(): string {
  const name = 'whisper-large-v3-turbo';
  installModels();
  if (!existsSync(join(TOOLS_DIR, name, 'tokenizer.json'))) {
    const converter = join(dirname(PYTHON), 'ct2-transformers-converter');
    const options = ['--quantization', 'int8', '--copy_files', 'tokenizer.json', '--force'];
    run(converter, '--model', `openai/${name}`, '--output_dir', name, ...options);
  }
  return name;
}
