// npm's hooks for packing. This is plain JavaScript because `npm ci --omit=dev` runs it too, without tsx.
//
// The app's libraries take 2 GB and are already compiled into build/site, so an install of the package must not fetch
// them. package.json lists them under `bundleDependencies`, which stops npm from fetching them for an install from git.
// The package.json that is packed leaves them out altogether, or npm would copy them into the package.
import { execSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, realpathSync, renameSync, writeFileSync } from 'node:fs';
import { sep } from 'node:path';

const WHOLE_MANIFEST = '.cache/package.whole.json';

function build() {
  // Standard output belongs to `npm pack`, which prints the package's name there.
  execSync('npm run --silent build:package', { stdio: ['ignore', process.stderr, process.stderr] });
}

function dropAppLibraries() {
  const { bundleDependencies, devDependencies, ...manifest } = JSON.parse(
    readFileSync('package.json', 'utf8'),
  );
  for (const name of bundleDependencies) delete manifest.dependencies[name];
  manifest.scripts = { postpack: manifest.scripts.postpack };
  mkdirSync('.cache', { recursive: true });
  copyFileSync('package.json', WHOLE_MANIFEST);
  writeFileSync('package.json', `${JSON.stringify(manifest, null, 2)}\n`);
}

const hook = process.env.npm_lifecycle_event;
const project = process.env.npm_config_local_prefix;
const cache = process.env.npm_config_cache;
const here = realpathSync('.');

if (hook === 'prepack') {
  build();
  dropAppLibraries();
} else if (hook === 'postpack') {
  renameSync(WHOLE_MANIFEST, 'package.json');
} else if (realpathSync(project ?? '.') !== here) {
  // `prepare`, for another project that is installing this one. An install in a clone builds nothing.
  build();
  // From git, npm packs a throwaway clone in its cache and runs neither hook above. A linked folder must stay as it is.
  if (cache && here.startsWith(realpathSync(cache) + sep)) dropAppLibraries();
}
