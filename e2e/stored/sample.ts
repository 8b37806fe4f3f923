import records from './0.1.0/records.json';
import secondRecords from './0.2.0/records.json';

/** Stored text by key. */
export type Records = Record<string, string>;

export const SAMPLE_STATES = Object.fromEntries(
  Object.entries(records).map(([key, { state }]) => [key, state]),
);

function asStored(parsed: object): Records {
  return Object.fromEntries(Object.entries(parsed).map(([key, record]) => [key, JSON.stringify(record)]));
}

/** What release 0.1.0 stored. */
export const SAMPLE = asStored(records);

export const SAMPLE_0_2 = asStored(secondRecords);

/** A few seconds after the sample was taken, while its gate is still locked. */
export const SAMPLE_TIME = new Date('2027-03-10T09:03:05Z');

export const DAMAGE = {
  'cut short': (text: string) => text.slice(0, text.length / 2),
  nulled: () => 'null',
  mistyped: (text: string) =>
    JSON.stringify(
      JSON.parse(text, (key, value) => (key === 'version' || typeof value === 'object' ? value : [7])),
    ),
};
