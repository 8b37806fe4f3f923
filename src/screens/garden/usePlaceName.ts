import { useState } from 'react';

import type { Line } from '@/kit/voice/line';
import { createDeck } from '@/utils/random';

import type { Place } from './layout';
import { lines } from './lines';

const NAMES: Record<Place, () => Line> = {
  tent: createDeck([lines.tent, lines.tentGames], Math.random),
  tree: createDeck([lines.tree, lines.treeBooks], Math.random),
  cinema: createDeck([lines.cinema, lines.cinemaLook], Math.random),
  sleep: createDeck([lines.sleep, lines.sleepCorner], Math.random),
};

/** The line with which a guide names this place, for its screen to announce. */
export function usePlaceName(place: Place): Line {
  return useState(NAMES[place])[0];
}
