import { syncPictures } from './sync';

async function main(): Promise<void> {
  const { rendered, removed, problems } = await syncPictures('src', 'assets/pictures');
  for (const file of rendered) console.log(`rendered ${file}`);
  for (const file of removed) console.log(`removed ${file}`);
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
}

void main();
