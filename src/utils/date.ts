import dayjs from 'dayjs';

/** The local date, as YYYY-MM-DD. */
export function dateOf(wall: number): string {
  return dayjs(wall).format('YYYY-MM-DD');
}
