import type { Game } from '@/kit';

import { Fruit } from './Fruit';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const fruit: Game = {
  id: 'fruit',
  picture: TILE,
  family: 'green',
  name: nameLines.name,
  getComponent: () => Fruit,
};
