import balloon from '@assets/pictures/balloon.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const balloons: Game = {
  id: 'balloons',
  picture: balloon,
  family: 'blue',
  name: nameLines.name,
  code: loadable(() => import('./Balloons')),
};
