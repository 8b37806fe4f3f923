import picture from '@assets/pictures/raised-hand-medium-light-skin-tone.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const body: Game = {
  id: 'body',
  picture,
  family: 'blue',
  name: nameLines.name,
  code: loadable(() => import('./Body')),
};
