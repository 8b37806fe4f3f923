import picture from '@assets/pictures/red-apple.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const fruit: Game = {
  id: 'fruit',
  picture,
  family: 'green',
  name: nameLines.name,
  code: loadable(() => import('./Fruit')),
};
