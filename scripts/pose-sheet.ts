// Draws every pose of both guides on one sheet, for the docs.
import sharp from 'sharp';

import { art, BOBI_POSES, bobiArt, COLORS, ELA_POSES, elaArt, group, slab, svgDocument } from '@/kit/pure';

const [COLUMN, WIDTH, HEIGHT] = [310, 1280, 1280];

const ROWS = [
  { ground: 365, arts: ELA_POSES.slice(0, 4).map(elaArt) },
  { ground: 745, arts: ELA_POSES.slice(4).map(elaArt) },
  { ground: 1000, arts: BOBI_POSES.slice(0, 4).map((pose) => bobiArt(pose)) },
  { ground: 1240, arts: BOBI_POSES.slice(4).map((pose) => bobiArt(pose)) },
];

const figures = ROWS.flatMap(({ ground, arts }) =>
  arts.map(({ box, markup }, index) =>
    group(`translate(${20 + COLUMN * (index + 0.5) - box.x - box.width / 2} ${ground})`, markup),
  ),
);

const sheet = art([0, 0, WIDTH, HEIGHT], slab(0, 0, WIDTH, HEIGHT, 0, COLORS.ground), ...figures);

void sharp(Buffer.from(svgDocument(sheet)))
  .png({ palette: true })
  .toFile('docs/pictures/guide-poses.png');
