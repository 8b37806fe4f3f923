import { art, FRUIT_SHAPES, group, oval, softShape, stroke } from '@/kit/pure';

export const TILE = art(
  [-50, -50, 100, 100],
  stroke('M-40 6c-4-70 84-70 80 0', '#B9835A', 5),
  oval(0, 8, 43, 8, '#8A5A3B'),
  group('translate(0 14) scale(.66)', FRUIT_SHAPES.pear),
  group('translate(21 24) rotate(10) scale(.62)', FRUIT_SHAPES.grapes),
  group('translate(-19 19) rotate(-10) scale(.72)', FRUIT_SHAPES.apple),
  softShape('M-41 13q41 10 82 0l-10 31q-31 7-62 0z', '#E0B07A', 4),
  stroke('M-37 28q37 9 74 0M-21 19l3 26M0 20v27M21 19l-3 26', '#B9835A', 2.4),
  stroke('M-44 10q44 13 88 0', '#B9835A', 8),
);
