import car from '@assets/pictures/automobile.webp';

import type { Game } from '@/kit';

import { CarWash } from './CarWash';
import { nameLines } from './nameLines';

export const carWash: Game = {
  id: 'car-wash',
  picture: car,
  family: 'green',
  name: nameLines.name,
  getComponent: () => CarWash,
};
