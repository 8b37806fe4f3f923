import type { Game } from '@/kit';

import { BOBI_AT_HOME } from './art';
import { AnimalHomes } from './AnimalHomes';
import { nameLines } from './nameLines';

export const animalHomes: Game = {
  id: 'animal-homes',
  picture: BOBI_AT_HOME,
  family: 'green',
  name: nameLines.name,
  getComponent: () => AnimalHomes,
};
