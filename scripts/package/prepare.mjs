// npm runs `prepare` for a pack and for an install from git, which need the build, and also for an install in a clone, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? '.';
const forAnotherProject = realpathSync(project) !== realpathSync('.');

if (command === 'pack' || command === 'publish' || forAnotherProject)
  execSync('npm run --silent build:package', { stdio: 'inherit' });
