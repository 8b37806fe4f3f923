import dayjs from 'dayjs';

import { cached } from './cached';

const dates = new Map<string, string>();

/** The local date, as YYYY-MM-DD. The daily limit asks several times a second, so each day is formatted once. */
export function dateOf(wall: number): string {
  return cached(dates, new Date(wall).toDateString(), () => dayjs(wall).format('YYYY-MM-DD'));
}
