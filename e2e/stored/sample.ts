import records from './0.1.0/records.json';

/** Stored text by key. */
export type Records = Record<string, string>;

export const SAMPLE_STATES = Object.fromEntries(
  Object.entries(records).map(([key, { state }]) => [key, state]),
);

export const SAMPLE: Records = Object.fromEntries(
  Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
);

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
