import picture from '@assets/pictures/red-apple.webp';

import type { Game } from '@/kit';

import { Fruit } from './Fruit';
import { nameLines } from './nameLines';

export const fruit: Game = {
  id: 'fruit',
  picture,
  family: 'green',
  name: nameLines.name,
  getComponent: () => Fruit,
};
