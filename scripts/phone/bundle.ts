import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import vm from 'node:vm';

import type { Platform } from './native/reactNative';

export const PHONE_SCRIPTS = '.cache/phone-scripts';

/** Reads the script of an `expo export --no-bytecode`. */
export function readBundle(exportFolder: string, platform: Platform): vm.Script {
  const folder = join(exportFolder, '_expo/static/js', platform);
  const name = readdirSync(folder).find((file) => file.endsWith('.js'));
  if (!name) throw new Error(`${folder} holds no script. Export it with --no-bytecode.`);
  return new vm.Script(readFileSync(join(folder, name), 'utf8'), { filename: join(folder, name) });
}
