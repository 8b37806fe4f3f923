import { dot, mirrored, oval, shape, softShape, stroke } from '@/kit/pure';

import { face, put, shadow } from '../cast';
import { CREAM, GREEN, leaf, petals } from '../scenery';

// Each stands on its origin, and is one plain colour, since that colour is what its page teaches.

const DARK = '#4A3A30';

export const LADYBIRD =
  stroke('M-40-20l-10 20M10-20v20M56-20l12 20M-104-92q-4-26-24-34M-80-94q6-24-4-42', DARK, 6) +
  dot(-128, -126, 7, DARK) +
  dot(-84, -136, 7, DARK) +
  shape('M-76-18C-84-170 112-170 104-18Q14-4-76-18Z', '#E8443A') +
  stroke('M-36-100q16-20 44-22', '#FFFFFF', 6, 0.4) +
  dot(-10, -62, 15, DARK) +
  dot(42, -94, 13, DARK) +
  dot(66, -46, 14, DARK) +
  dot(20, -28, 9, DARK) +
  dot(-90, -54, 45, DARK) +
  oval(-93, -48, 37, 32, '#FBE3CC') +
  put([-93, -50, 0.88], face());

export const CAT =
  shadow(0, 0, 90) +
  stroke('M40-16q70 4 56-70', '#F58A2B', 22) +
  shape('M-58 0C-74-70-40-130 0-130S74-70 58 0Z', '#F58A2B') +
  oval(0, -52, 26, 42, '#FDD9AE') +
  mirrored(
    oval(26, -7, 21, 12, '#FAA856'),
    softShape('M20-204L62-230L66-172Z', '#F58A2B', 10),
    softShape('M38-202L55-213L57-188Z', '#F9C3B6', 4),
    stroke('M58-70l-14 4M61-46l-15 2', '#DB6F1B', 6),
  ) +
  oval(0, -160, 74, 58, '#F58A2B') +
  oval(0, -136, 30, 21, '#FDD9AE') +
  stroke('M0-214v18M-18-211l3 13M18-211l-3 13', '#DB6F1B', 6) +
  put([0, -154, 1.4], face()) +
  softShape('M-5-149h10l-5 5z', '#D9625A', 4) +
  mirrored(stroke('M56-146l32-6M56-136l30 6', CREAM, 3));

export const CHICK =
  shadow(0, 0, 66) +
  mirrored(
    stroke('M22-24V-2m-12 2l12-4l14 4', '#F08A3C', 6),
    put([66, -92, 1, -34], oval(12, 0, 32, 17, '#F5C11E')),
  ) +
  oval(0, -78, 72, 60, '#FFD62E') +
  dot(0, -142, 54, '#FFD62E') +
  oval(0, -64, 42, 34, '#FFE680') +
  stroke('M0-194q-4-16-16-20M2-194q4-18 14-20', '#F5C11E', 7) +
  put([0, -144, 1.2], face()) +
  softShape('M-12-132L0-140L12-132L0-120Z', '#F08A3C', 5);

export const FROG =
  mirrored(put([66, -32, 1, -34], oval(0, 0, 40, 26, '#3C9A48')), oval(84, -3, 28, 9, '#3C9A48')) +
  oval(0, -52, 62, 52, '#4DB456') +
  oval(0, -42, 36, 36, '#C9EBA8') +
  mirrored(
    stroke('M44-60q4 30-6 54', '#4DB456', 17),
    oval(36, -2, 19, 8, '#4DB456'),
    dot(42, -156, 28, '#4DB456'),
  ) +
  oval(0, -118, 80, 48, '#4DB456') +
  mirrored(dot(42, -157, 18, '#FFFFFF'), oval(40, -156, 9, 11, DARK), oval(56, -112, 11, 8, '#F9A99A')) +
  dot(-37, -160, 3.4, '#FFFFFF') +
  dot(43, -160, 3.4, '#FFFFFF') +
  stroke('M-32-116q32 30 64 0', DARK, 4.5);

export const BUTTERFLY =
  mirrored(
    shape('M6-84C90-110 130-10 76 0C40 4 14-34 6-84Z', '#2B7FD6'),
    shape('M6-90C20-210 150-220 134-130C126-84 60-74 6-90Z', '#3D9BEE'),
    dot(86, -142, 21, '#BFE2FC') + dot(48, -110, 9, '#BFE2FC') + dot(68, -38, 13, '#BFE2FC'),
    stroke('M8-166q4-28 22-38', '#24599C', 4) + dot(30, -204, 6, '#24599C'),
  ) +
  oval(0, -74, 15, 52, '#24599C') +
  dot(0, -140, 31, '#BFE2FC') +
  put([0, -140, 0.76], face());

export const VIOLET =
  shadow(0, 0, 60) +
  stroke('M0 0q-14-80 0-160', GREEN[0], 11) +
  leaf([-4, -24, 1.9, -34]) +
  leaf([-6, -46, -1.7, 30], GREEN[1]) +
  put(
    [0, -190],
    put([0, 0, 1, 30], petals(6, 104, '#7B4FCB')),
    petals(6, 98, '#9666E0'),
    dot(0, 0, 42, '#F1E7FD'),
    face(),
  );
