import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { bobiArt, elaArt } from '@/kit/guides/portraits';
import { type Art, art, dot, group, shape, slab, svgDocument } from '@/utils/art';

const SQUARE = [-256, -256, 512, 512] as const;

const GARDEN =
  slab(-256, -256, 512, 512, 0, '#BFE4F6') +
  dot(150, -150, 84, '#FCE9AE', 0.55) +
  dot(150, -150, 60, '#FADB7E') +
  shape('M-256 70q130-80 290-30t222-10v226h-512z', '#C3E5B4') +
  shape('M-256 150q256-70 512 0v106h-512z', '#9FD290');

function guides(scale: number, feet: number): string {
  const pair =
    group('translate(100 0) scale(1.08)', bobiArt('tilt').markup) +
    group('translate(-72 0)', elaArt('talk').markup);
  return group(`translate(-14 ${feet}) scale(${scale})`, pair);
}

const ICON = art(SQUARE, GARDEN, guides(1.14, 214));

const FILES: readonly (readonly [name: string, side: number, drawing: Art])[] = [
  ['assets/app/icon.png', 1024, ICON],
  ['public/icon-192.png', 192, ICON],
  ['public/icon-512.png', 512, ICON],
  ['public/icon-maskable.png', 512, art(SQUARE, GARDEN, guides(0.86, 150))],
  // Android cuts its own shape from the middle two thirds.
  ['assets/app/android-foreground.png', 1024, art(SQUARE, guides(0.7, 114))],
  ['assets/app/android-background.png', 1024, art(SQUARE, GARDEN)],
  ['assets/app/splash.png', 768, art(SQUARE, dot(0, 0, 256, '#D6EEF8'), guides(0.98, 160))],
];

mkdirSync('assets/app', { recursive: true });
for (const [name, side, drawing] of FILES) {
  const sized = svgDocument(drawing).replace('<svg ', `<svg width="${side}" height="${side}" `);
  void sharp(Buffer.from(sized)).png({ palette: true }).toFile(name);
}
