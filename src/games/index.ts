import type { Game } from '@/kit';

/** The Play Tent's tiles, in order. */
export const GAMES: readonly Game[] = [];
