import dress from '@assets/pictures/dress.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const wardrobe: Game = {
  id: 'wardrobe',
  picture: dress,
  family: 'pink',
  name: nameLines.name,
  code: loadable(() => import('./Wardrobe')),
};
