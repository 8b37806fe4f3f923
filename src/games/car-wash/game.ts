import car from '@assets/pictures/automobile.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const carWash: Game = {
  id: 'car-wash',
  picture: car,
  family: 'green',
  name: nameLines.name,
  code: loadable(() => import('./CarWash')),
};
