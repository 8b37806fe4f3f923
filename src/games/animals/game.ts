import picture from '@assets/pictures/cow-face.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const animals: Game = {
  id: 'animals',
  picture,
  family: 'green',
  name: nameLines.name,
  code: loadable(() => import('./Animals')),
};
