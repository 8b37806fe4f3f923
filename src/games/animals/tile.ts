import { art, dot, friendlyFace, group, mirrored, oval, shape, softShape, stroke } from '@/kit/pure';

const [BROWN, RIM, DARK, YELLOW] = ['#A9734A', '#D9C8AE', '#4A3A30', '#FAD44F'];
const HEAD = 'M-27-6c0-36 54-36 54 0v18h-54z';

const COW = [
  mirrored(
    softShape('M13-28q4-6 4-13q9 6 6 18z', '#F0C878', 3),
    group('translate(33 -15) rotate(-14)', oval(0, 0, 12, 7.5, BROWN), oval(0, 0, 7, 3.6, '#F5B5B0')),
  ),
  softShape(HEAD, RIM, 3),
  shape(HEAD, '#FFFFFF'),
  shape('M-27 0v-6q0-24 24-27c4 22-6 36-24 33z', '#D39C66'),
  oval(0, 17, 30, 19, '#F7B8B2'),
  mirrored(oval(12, -9, 3.8, 4.8, DARK), oval(11, 12, 2.6, 3.4, '#D9827E')),
  dot(-11, -11, 1.4, '#FFFFFF') + dot(13, -11, 1.4, '#FFFFFF'),
  stroke('M-8 23q8 7 16 0', '#B5605C', 2.4),
].join('');

const CHICK = [
  stroke('M0-17q-2-6-6-7M1-17q2-6 6-6', '#EDB72E', 3),
  mirrored(stroke('M6 16v5h4', '#F08A3C', 2.6)),
  dot(0, 0, 19, '#EDB72E'),
  dot(0, -0.5, 17.5, YELLOW),
  friendlyFace(0, -2, 0.6),
  softShape('M-4.5 1.5l4.5-3l4.5 3l-4.5 4.5z', '#F08A3C', 2),
].join('');

export const TILE = art(
  [-50, -50, 100, 100],
  group('translate(-4 -6) rotate(-6)', COW),
  group('translate(30 27)', CHICK),
);
