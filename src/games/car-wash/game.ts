import type { Game } from '@/kit';

import { CarWash } from './CarWash';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const carWash: Game = {
  id: 'car-wash',
  picture: TILE,
  family: 'green',
  name: nameLines.name,
  getComponent: () => CarWash,
};
