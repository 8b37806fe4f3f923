export type Daylight = 'morning' | 'day' | 'evening';

export function daylightAt(hour: number): Daylight {
  if (hour >= 5 && hour < 11) return 'morning';
  return hour >= 11 && hour < 18 ? 'day' : 'evening';
}
