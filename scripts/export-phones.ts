import { runExpo } from './lib/expo';

// The bytecode compiler ships for Intel machines and Macs only.
const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];

runExpo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  '.cache/phones',
  ...bytecode,
]);
