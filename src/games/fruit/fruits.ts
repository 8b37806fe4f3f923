import banana from '@assets/pictures/banana.webp';
import cherries from '@assets/pictures/cherries.webp';
import grapes from '@assets/pictures/grapes.webp';
import lemon from '@assets/pictures/lemon.webp';
import pear from '@assets/pictures/pear.webp';
import pineapple from '@assets/pictures/pineapple.webp';
import redApple from '@assets/pictures/red-apple.webp';
import strawberry from '@assets/pictures/strawberry.webp';
import tangerine from '@assets/pictures/tangerine.webp';
import watermelon from '@assets/pictures/watermelon.webp';

import type { Findable, PictureSource } from '@/kit';

import { askLines, praiseLines } from './lines';

export type FruitItem = Findable & { readonly picture: PictureSource };

function fruit(id: keyof typeof askLines, picture: PictureSource, en: string, tr: string): FruitItem {
  return { id, picture, label: { words: { en, tr } }, ask: [askLines[id]], praise: praiseLines[id] };
}

export const FRUITS: readonly FruitItem[] = [
  fruit('apple', redApple, 'Apple', 'Elma'),
  fruit('banana', banana, 'Banana', 'Muz'),
  fruit('pear', pear, 'Pear', 'Armut'),
  fruit('strawberry', strawberry, 'Strawberry', 'Çilek'),
  fruit('grapes', grapes, 'Grapes', 'Üzüm'),
  fruit('orange', tangerine, 'Orange', 'Portakal'),
  fruit('watermelon', watermelon, 'Watermelon', 'Karpuz'),
  fruit('cherries', cherries, 'Cherries', 'Kiraz'),
  fruit('lemon', lemon, 'Lemon', 'Limon'),
  fruit('pineapple', pineapple, 'Pineapple', 'Ananas'),
];
