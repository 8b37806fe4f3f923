import type { App } from './app';
import { type Parent, playedToday } from './parent';

export const FADE_MS = 2000;

export async function usedSeconds(app: App): Promise<number> {
  const { days } = await app.saved('usage');
  return days.reduce((sum: number, day: { usedSeconds: number }) => sum + day.usedSeconds, 0);
}

export async function isWarned(app: App) {
  return (await app.saved('usage')).days[0].warnedOfMs > 0;
}

export async function playUntil(app: App, seconds: number) {
  // Leaving the app saves the part of a second since the last tick.
  await app.setInBackground(true);
  await app.setInBackground(false);
  await app.page.clock.runFor(Math.round((seconds - (await usedSeconds(app))) * 1000));
}

/** Opens a game with one second of a 15 minute day left. */
export async function playLastSecond(app: App, parent: Parent, game: string) {
  await parent.launch(playedToday(880));
  await parent.go('hotspot-tent', 'screen-tent');
  await parent.go(`tile-${game}`, `screen-game-${game}`);
  await playUntil(app, 899);
}

export async function reachTimesUp(parent: Parent) {
  await parent.wait(1000);
  await parent.sees('dusk');
  await parent.wait(FADE_MS);
  await parent.sees('screen-times-up');
  await parent.wait(500);
}
