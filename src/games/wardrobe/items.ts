/** In the order of the tabs. */
export const CATEGORIES = ['clothes', 'shoes', 'glasses'] as const;

export const ITEMS = {
  clothes: [
    'raincoat',
    'pyjamas',
    'dungarees',
    'winter-coat',
    'beach-clothes',
    'party-dress',
    'doctor-coat',
    'bee-costume',
  ],
  shoes: [
    'rain-boots',
    'slippers',
    'trainers',
    'snow-boots',
    'sandals',
    'ballet-shoes',
    'flippers',
    'skates',
  ],
  glasses: [
    'round-glasses',
    'heart-glasses',
    'square-glasses',
    'star-glasses',
    'sunglasses',
    'flower-glasses',
    'goggles',
    'no-glasses',
  ],
} as const;

export type Category = (typeof CATEGORIES)[number];
export type Item<Of extends Category = Category> = (typeof ITEMS)[Of][number];
