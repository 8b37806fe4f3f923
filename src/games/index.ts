import type { Game } from '@/kit';

import { wardrobe } from './wardrobe/game';

/** The Play Tent's tiles, in order. */
export const GAMES: readonly Game[] = [wardrobe];
