import palette from '@assets/pictures/artist-palette.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const colouring: Game = {
  id: 'colouring',
  picture: palette,
  family: 'orange',
  name: nameLines.name,
  code: loadable(() => import('./Colouring')),
};
