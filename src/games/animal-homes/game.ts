import type { Game } from '@/kit';

import { AnimalHomes } from './AnimalHomes';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const animalHomes: Game = {
  id: 'animal-homes',
  picture: TILE,
  family: 'green',
  name: nameLines.name,
  getComponent: () => AnimalHomes,
};
