import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { FONTS } from '../../../host/review/style';
import { COMMANDS } from '../commands';

const manifest = JSON.parse(readFileSync('package.json', 'utf8'));
const installed = Object.keys(manifest.dependencies).filter(
  (name) => !manifest.bundleDependencies.includes(name),
);
const packageOf = (path) => /^(@[^/]+\/)?[^/]+/.exec(path)[0];

/** What the two commands load. */
function commandLibraries() {
  const { outputs } = buildSync({ ...COMMANDS, write: false, metafile: true }).metafile;
  const paths = Object.values(outputs).flatMap(({ imports }) => imports.map(({ path }) => path));
  return [
    ...new Set([...paths, ...Object.values(FONTS)].filter((path) => !isBuiltin(path)).map(packageOf)),
  ].sort();
}

test('bundleDependencies in package.json names every dependency but those of the two commands', () => {
  expect(installed).toEqual(commandLibraries());
});

test('no library with code for phones is a development dependency', () => {
  const native = (name) =>
    ['android', 'ios', 'apple'].some((folder) => existsSync(`node_modules/${name}/${folder}/`));
  expect(
    Object.keys(manifest.devDependencies).filter((name) => !name.startsWith('jest-') && native(name)),
  ).toEqual([]);
  expect(native('@shopify/react-native-skia')).toBe(true);
});

describe('with a stand-in for the build', () => {
  let root, clone, whole;
  const read = () => readFileSync(join(clone, 'package.json'), 'utf8');

  beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), 'garden-pack-'));
    clone = join(root, 'cache', 'clone');
    mkdirSync(clone, { recursive: true });
    cpSync('scripts/package/lifecycle.mjs', join(clone, 'scripts/package/lifecycle.mjs'));
    whole = JSON.stringify({ ...manifest, scripts: { ...manifest.scripts, 'build:package': 'mkdir build' } });
    writeFileSync(join(clone, 'package.json'), whole);
  });
  afterEach(() => rmSync(root, { recursive: true }));

  test('npm pack declares only the commands’ libraries, and leaves the clone’s package.json as it was', () => {
    const options = { cwd: clone, encoding: 'utf8' };
    const file = execFileSync('npm', ['pack', '--silent'], options).trim();
    const packed = JSON.parse(execFileSync('tar', ['-xzOf', file, 'package/package.json'], options));
    expect(Object.keys(packed.dependencies)).toEqual(installed);
    expect([packed.bundleDependencies, packed.bin]).toEqual([undefined, manifest.bin]);
    expect(read()).toBe(whole);
  }, 120_000);

  test.each([
    ['in a clone builds nothing', 'cache/clone', 'cache', { built: false, changed: false }],
    [
      'of a linked folder builds it and leaves its package.json',
      '.',
      'cache/clone/scripts',
      { built: true, changed: false },
    ],
    ['from git builds, and drops the app’s libraries', '.', 'cache', { built: true, changed: true }],
  ])(
    'an install %s',
    (_, project, cache, expected) => {
      const npm = {
        npm_lifecycle_event: 'prepare',
        npm_config_local_prefix: join(root, project),
        npm_config_cache: join(root, cache),
      };
      execFileSync(process.execPath, ['scripts/package/lifecycle.mjs'], {
        cwd: clone,
        env: { ...process.env, ...npm },
      });
      expect({ built: existsSync(join(clone, 'build')), changed: read() !== whole }).toEqual(expected);
    },
    120_000,
  );
});
