import type { Language } from '@/constants/languages';

export const VISITORS = [
  'hedgehog',
  'stork',
  'cat',
  'tortoise',
  'butterfly',
  'rabbit',
  'frog',
  'squirrel',
] as const;

export type Visitor = (typeof VISITORS)[number];

/** Each can be given as a control's `label`. */
export const VISITOR_LABELS: Record<Visitor, { readonly words: Record<Language, string> }> = {
  hedgehog: { words: { en: 'Hedgehog', tr: 'Kirpi' } },
  stork: { words: { en: 'Stork', tr: 'Leylek' } },
  cat: { words: { en: 'Cat', tr: 'Kedi' } },
  tortoise: { words: { en: 'Tortoise', tr: 'Kaplumbağa' } },
  butterfly: { words: { en: 'Butterfly', tr: 'Kelebek' } },
  rabbit: { words: { en: 'Rabbit', tr: 'Tavşan' } },
  frog: { words: { en: 'Frog', tr: 'Kurbağa' } },
  squirrel: { words: { en: 'Squirrel', tr: 'Sincap' } },
};
