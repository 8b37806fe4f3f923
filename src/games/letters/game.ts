import picture from '@assets/pictures/input-latin-letters.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const letters: Game = {
  id: 'letters',
  picture,
  family: 'orange',
  name: nameLines.name,
  code: loadable(() => import('./Letters')),
};
