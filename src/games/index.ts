import type { Game } from '@/kit';

import { animals } from './animals/game';
import { attention } from './attention/game';
import { body } from './body/game';
import { fruit } from './fruit/game';
import { letters } from './letters/game';
import { wardrobe } from './wardrobe/game';

/** The Play Tent's tiles, in order. */
export const GAMES: readonly Game[] = [fruit, wardrobe, attention, letters, body, animals];
