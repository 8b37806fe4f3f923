import type { Game } from '@/kit';

import { animalHomes } from './animal-homes/game';
import { animals } from './animals/game';
import { attention } from './attention/game';
import { balloons } from './balloons/game';
import { body } from './body/game';
import { carWash } from './car-wash/game';
import { colouring } from './colouring/game';
import { fruit } from './fruit/game';
import { letters } from './letters/game';
import { memory } from './memory/game';
import { numbers } from './numbers/game';
import { piano } from './piano/game';
import { wardrobe } from './wardrobe/game';

/** The Play Tent's tiles, in order. */
export const GAMES: readonly Game[] = [
  fruit,
  numbers,
  wardrobe,
  colouring,
  piano,
  carWash,
  animalHomes,
  balloons,
  memory,
  attention,
  letters,
  body,
  animals,
];
