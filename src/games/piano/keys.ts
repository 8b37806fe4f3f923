import { FAMILIES } from '@/kit/pure';

/** C to C, in the order of the rainbow. */
export const KEYS = [
  { note: 'note1', ...FAMILIES.coral },
  { note: 'note2', ...FAMILIES.orange },
  { note: 'note3', base: '#F8D254', deep: '#E2B433' },
  { note: 'note4', ...FAMILIES.green },
  { note: 'note5', base: '#5CCBC0', deep: '#3DAFA4' },
  { note: 'note6', ...FAMILIES.blue },
  { note: 'note7', ...FAMILIES.purple },
  { note: 'note8', ...FAMILIES.pink },
] as const;

export const NOTES = KEYS.map(({ note }) => note);
