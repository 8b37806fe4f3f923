export const TYPE = {
  title: { fontSize: 26, weight: 'heavy' },
  heading: { fontSize: 18, weight: 'heavy' },
  body: { fontSize: 16, weight: 'plain' },
  small: { fontSize: 14, weight: 'plain' },
} as const;

export type TypeRole = keyof typeof TYPE;
