import type { Game } from '@/kit';

import { TILE } from './art/tile';
import { Wardrobe } from './Wardrobe';
import { nameLines } from './nameLines';

export const wardrobe: Game = {
  id: 'wardrobe',
  picture: TILE,
  family: 'pink',
  name: nameLines.name,
  getComponent: () => Wardrobe,
};
