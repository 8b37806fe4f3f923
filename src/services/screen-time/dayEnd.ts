import { create } from 'zustand';

import type { Moment } from '@/utils/moment';

/** How a day's play ended. */
export type DayEnd = {
  readonly date: string;
  /** When Sleep Time opened, if play ended there. Time's Up then carries its dimming on, in silence. */
  readonly sleepSince: Moment | null;
};

/** When Sleep Time opened, for as long as it is open. */
export const sleepSince = create<Moment | null>(() => null);
