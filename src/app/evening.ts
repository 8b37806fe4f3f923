import { create } from 'zustand';

import { useSounding } from '@/kit/sound/director';
import { director } from '@/kit/sound/sound';
import type { Routes } from '@/screens/routes';
import { lines } from '@/screens/times-up/lines';
import { isWarned, recordWarning } from '@/services/screen-time/screenTime';

const EVENING_MS = 120_000;
/** With less left than this, the goodbye would follow straight on the warning. */
const TOO_LATE_MS = 20_000;
/** The warning waits this long at most for a guide to finish speaking. */
const LONGEST_WAIT_MS = 8000;

/** No guide talks over a story or a film. A child who leaves one in time is told then. */
const NARRATED: readonly (keyof Routes)[] = ['Book', 'Video'];

/** Whether the light is warm, as it is for the last two minutes of the day's play. */
export const useEvening = create<boolean>(() => false);

let waitingSince: number | null = null;

/** Call at each tick, with the play screen that is showing, if there is one. */
export function followEvening(screen: keyof Routes | null, leftMs: number): void {
  const now = performance.now();
  // Sleep Time is night already: a warm light would brighten it, and a voice could wake the child.
  const evening = screen !== null && screen !== 'Sleep' && leftMs <= EVENING_MS;
  useEvening.setState(evening, true);
  if (!evening || NARRATED.includes(screen) || leftMs <= TOO_LATE_MS || isWarned()) {
    waitingSince = null;
    return;
  }
  waitingSince ??= now;
  if (useSounding.getState().talking && now - waitingSince < LONGEST_WAIT_MS) return;
  waitingSince = null;
  // Muted, or cut short by a change of screen, it is still to be said.
  director.speakWhole(lines.restSoon, recordWarning);
}
