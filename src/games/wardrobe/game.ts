import dress from '@assets/pictures/dress.webp';

import type { Game } from '@/kit';

import { Wardrobe } from './Wardrobe';
import { nameLines } from './nameLines';

export const wardrobe: Game = {
  id: 'wardrobe',
  picture: dress,
  family: 'pink',
  name: nameLines.name,
  getComponent: () => Wardrobe,
};
