import { type Game, loadable } from '@/kit';

import { BOBI_AT_HOME } from './art';
import { nameLines } from './nameLines';

export const animalHomes: Game = {
  id: 'animal-homes',
  picture: BOBI_AT_HOME,
  family: 'green',
  name: nameLines.name,
  code: loadable(() => import('./AnimalHomes')),
};
