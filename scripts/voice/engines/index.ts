import type { Language } from '@/constants/languages';

import { antalia } from './antalia';
import type { Engine } from './engine';
import { kokoro } from './kokoro';

const ENGINES = { antalia, kokoro };

/** The engine that renders each language. Changing one renders that language again. */
const CHOSEN: { tr: keyof typeof ENGINES; en: 'kokoro' } = { tr: 'kokoro', en: 'kokoro' };

export function engineOf(language: Language): Engine {
  return ENGINES[CHOSEN[language]];
}
