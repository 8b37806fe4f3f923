// Draws every pose and outfit of the guides, and the visitors, on one sheet for the docs.
import sharp from 'sharp';

import {
  art,
  type Art,
  BOBI_POSES,
  bobiArt,
  COLORS,
  ELA_POSES,
  elaArt,
  group,
  OUTFITS,
  slab,
  svgDocument,
  visitorArt,
  VISITORS,
} from '@/kit/pure';

const [COLUMNS, COLUMN_WIDTH, NAME_HEIGHT, PIXELS] = [10, 340, 70, 1700];

type Named = readonly [name: string, drawing: Art];

const figures: Named[] = [
  ...ELA_POSES.map((pose): Named => [pose, elaArt(pose)]),
  ...OUTFITS.map((outfit): Named => [outfit, elaArt('rest', { outfit })]),
  ...BOBI_POSES.map((pose): Named => [pose, bobiArt(pose)]),
  ...VISITORS.map((visitor): Named => [visitor, visitorArt(visitor)]),
];

let height = 0;
let markup = '';
for (let first = 0; first < figures.length; first += COLUMNS) {
  const row = figures.slice(first, first + COLUMNS);
  const ground = height + 20 + Math.max(...row.map(([, { box }]) => -box.y));
  row.forEach(([name, { box, markup: figure }], column) => {
    const x = COLUMN_WIDTH * (column + 0.5);
    const pen = `font-family="sans-serif" font-size="34" text-anchor="middle" fill="${COLORS.quietInk}"`;
    markup += group(`translate(${x - box.x - box.width / 2} ${ground})`, figure);
    markup += `<text x="${x}" y="${ground + 52}" ${pen}>${name}</text>`;
  });
  height = ground + NAME_HEIGHT;
}

const width = COLUMNS * COLUMN_WIDTH;
const sheet = art([0, 0, width, height], slab(0, 0, width, height, 0, COLORS.ground), markup);

void sharp(Buffer.from(svgDocument(sheet)))
  .resize(PIXELS)
  .png({ palette: true })
  .toFile('docs/pictures/guide-poses.png');
