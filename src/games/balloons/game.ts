import type { Game } from '@/kit';

import { Balloons } from './Balloons';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const balloons: Game = {
  id: 'balloons',
  picture: TILE,
  family: 'blue',
  name: nameLines.name,
  getComponent: () => Balloons,
};
