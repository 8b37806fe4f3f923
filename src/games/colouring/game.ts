import palette from '@assets/pictures/artist-palette.webp';

import type { Game } from '@/kit';

import { Colouring } from './Colouring';
import { nameLines } from './nameLines';

export const colouring: Game = {
  id: 'colouring',
  picture: palette,
  family: 'orange',
  name: nameLines.name,
  getComponent: () => Colouring,
};
