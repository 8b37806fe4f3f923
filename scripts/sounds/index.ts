import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { measureLoudness } from '../lib/ffmpeg';
import { faultsOf, type Measurements } from './limits';
import { centsBetween, onsetSeconds, pitchHz, tailDb } from './measure';
import { WORK_DIR } from './packages';
import type { Recipe } from './recipe';
import { RECIPES } from './recipes';
import { decode, render } from './render';

/** Measures the encoded file, since that is what a child hears. */
async function measure(file: string, { take }: Recipe): Promise<Measurements> {
  const samples = await decode(file);
  const wantedHz = take.kind === 'played' && take.pitchHz;
  return {
    ...(await measureLoudness(file)),
    onsetMs: onsetSeconds(samples) * 1000,
    tailDb: tailDb(samples),
    ...(wantedHz ? { centsOff: centsBetween(pitchHz(samples), wantedHz) } : {}),
  };
}

async function make(name: string, recipe: Recipe): Promise<void> {
  const draft = join(WORK_DIR, `${name}.m4a`);
  await render(recipe, draft);
  const measured = await measure(draft, recipe);
  const figures = Object.entries(measured).map(([key, value]) => `${key} ${value.toFixed(1).padStart(5)}`);
  console.log(name.padEnd(10), figures.join('  '));

  const faults = faultsOf(measured);
  if (faults.length === 0) return copyFileSync(draft, `assets/sounds/${name}.m4a`);
  console.error(`${name} was not saved: it ${faults.join(' and ')}. The draft is ${draft}.`);
  process.exitCode = 1;
}

async function main(names: string[]): Promise<void> {
  const unknown = names.filter((name) => !Object.hasOwn(RECIPES, name));
  if (unknown.length > 0) {
    throw new Error(
      `No recipe for ${unknown.join(', ')}. The sounds are: ${Object.keys(RECIPES).join(', ')}.`,
    );
  }
  mkdirSync(WORK_DIR, { recursive: true });
  for (const [name, recipe] of Object.entries(RECIPES)) {
    if (names.length === 0 || names.includes(name)) await make(name, recipe);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
