import balloon from '@assets/pictures/balloon.webp';

import type { Game } from '@/kit';

import { Balloons } from './Balloons';
import { nameLines } from './nameLines';

export const balloons: Game = {
  id: 'balloons',
  picture: balloon,
  family: 'blue',
  name: nameLines.name,
  getComponent: () => Balloons,
};
