import type { Game } from '@/kit';

import { animals } from './animals/game';
import { attention } from './attention/game';
import { balloons } from './balloons/game';
import { body } from './body/game';
import { carWash } from './car-wash/game';
import { colouring } from './colouring/game';
import { fruit } from './fruit/game';
import { letters } from './letters/game';
import { piano } from './piano/game';
import { wardrobe } from './wardrobe/game';

/** The Play Tent's tiles, in order. */
export const GAMES: readonly Game[] = [
  fruit,
  wardrobe,
  colouring,
  piano,
  carWash,
  balloons,
  attention,
  letters,
  body,
  animals,
];
