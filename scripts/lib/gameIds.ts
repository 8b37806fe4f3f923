import { existsSync, readdirSync } from 'node:fs';

/** A game's folder is named after its id. The list in `src/games/index.ts` cannot be loaded outside the app. */
export function gameIds(): string[] {
  return readdirSync('src/games').filter((folder) => existsSync(`src/games/${folder}/game.ts`));
}
