import { art, dot, group, mirrored, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import { BASKET_SHAPE, CART_SHAPE } from '../layout';

const WOOD = '#D9A66B';
const WOOD_SHADE = '#B9834B';
const WOOD_LIGHT = '#EDC48E';
const CREAM = '#FFFBF2';
export const SHADOW = '#4A5A3C';

const AWNING = repeat(9, (index) => {
  const [top, hem] = [-171 + index * 38, -198 + index * 44];
  const [cloth, flap] = index % 2 === 0 ? ['#F59A8B', '#EA8373'] : [CREAM, '#F5E9D3'];
  return (
    shape(`M${top} 4h38L${hem + 44} 38h-44z`, cloth) + shape(`M${hem} 37.5h44v3a22 18 0 0 1-44 0z`, flap)
  );
});

const WHEEL = group(
  'translate(150 238)',
  dot(0, 0, 35, WOOD_SHADE),
  dot(0, 0, 28, '#F7E6C6'),
  repeat(4, (index) => group(`rotate(${index * 45 + 12})`, stroke('M-28 0h56', WOOD, 4.5))),
  dot(0, 0, 9, '#EA8373'),
  dot(0, 0, 3.5, CREAM),
);

export const CART = art(
  [-CART_SHAPE.width / 2, 0, CART_SHAPE.width, CART_SHAPE.height],
  oval(0, 272, 198, 11, SHADOW, 0.14),
  // A blue cloth hangs behind the fruit, so that the pale ones stand out.
  slab(-190, 36, 380, 130, 0, '#DCEFFA'),
  slab(-190, 36, 380, 28, 0, '#C8E3F4'),
  mirrored(slab(186, 36, 9, 130, 3, WOOD)),
  AWNING,
  slab(-176, 0, 352, 8, 4, WOOD),
  slab(-188, 168, 376, 72, 12, '#7DC0E2'),
  slab(-188, 168, 376, 16, 0, '#66AFD6'),
  stroke('M-187 203h374M-187 222h374', '#66AFD6', 2),
  slab(-199, 160, 398, 17, 7, WOOD),
  slab(-199, 156, 398, 13, 6, WOOD_LIGHT),
  mirrored(WHEEL),
);

export const PLATE = art(
  [0, 0, 100, 100],
  oval(50, 92, 40, 7, '#DCCDB2'),
  oval(50, 88, 45, 8, '#FFFFFF'),
  oval(50, 88, 31, 4.5, '#EFE7D8'),
);

const BASKET_BOUNDS = [-BASKET_SHAPE.width / 2, 0, BASKET_SHAPE.width, BASKET_SHAPE.height] as const;
const HANDLE = 'M-90 84C-92-20 92-20 90 84';

/** The fruit lies between the basket's back and its front. */
export const BASKET_BACK = art(
  BASKET_BOUNDS,
  oval(0, 141, 100, 9, SHADOW, 0.18),
  stroke(HANDLE, WOOD_SHADE, 11),
  stroke(HANDLE, WOOD_LIGHT, 5),
  oval(0, 82, 101, 17, WOOD),
  oval(0, 84, 93, 13, '#94643A'),
);

export const BASKET_FRONT = art(
  BASKET_BOUNDS,
  softShape('M-96 88q96 20 192 0q-4 32-22 48q-74 14-148 0q-18-16-22-48z', WOOD, 6),
  repeat(3, (row) =>
    repeat(7 - (row % 2), (index) => {
      const x = (index - (6 - (row % 2)) / 2) * (27 - row * 2.2);
      return stroke(
        `M${x - 6} ${112 + row * 12 - (x * x) / 900}l12 ${-x / 40}`,
        row % 2 ? WOOD_SHADE : WOOD_LIGHT,
        6,
      );
    }),
  ),
  stroke('M-99 85q99 24 198 0', WOOD_SHADE, 14),
  stroke('M-99 83q99 24 198 0', WOOD_LIGHT, 11),
  group(
    'translate(0 98)',
    mirrored(softShape('M0 0l19-9q5 9 0 18z', '#F08A7A', 5), stroke('M2 3l9 17', '#F08A7A', 6)),
    dot(0, 0, 6.5, '#DB6F60'),
  ),
);
