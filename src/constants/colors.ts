export const COLORS = {
  ground: '#FBF3E6',
  card: '#FFFFFF',
  lip: '#E6D6BC',
  ink: '#3B3026',
  quietInk: '#6E6357',
  gold: '#F6C747',
  night: '#2E2B5C',
} as const;

export const FAMILIES = {
  green: { base: '#6FC27B', deep: '#54A862', tint: '#E4F4E6' },
  orange: { base: '#F4A65A', deep: '#E08D3C', tint: '#FCEED9' },
  coral: { base: '#F47C6E', deep: '#E0604F', tint: '#FCE5E1' },
  purple: { base: '#A48BF2', deep: '#8A6FE6', tint: '#EEE8FD' },
  blue: { base: '#5CB8E4', deep: '#3A9FD1', tint: '#E0F2FB' },
  pink: { base: '#F58FB8', deep: '#E66FA0', tint: '#FCE5EF' },
} as const;

export type Family = keyof typeof FAMILIES;
