// Draws contact sheets of the Wardrobe into a folder: every doll in every item, and every colour and pattern.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { sittingDoll, standingDoll } from '@/games/wardrobe/art/doll';
import { shelved } from '@/games/wardrobe/art/shelves';
import { PALETTES, PATTERNS } from '@/games/wardrobe/colours';
import { ITEMS } from '@/games/wardrobe/items';
import { DOLLS, fromShelf, type Outfit, outfitOf } from '@/games/wardrobe/outfit';
import { type Art, COLORS, type Size, svgDocument } from '@/kit/pure';

const folder = process.argv[2] ?? 'build/wardrobe-sheets';

async function sheet(
  name: string,
  { width, height }: Size,
  rows: readonly (readonly Art[])[],
): Promise<void> {
  const cells = rows.flatMap((row, down) =>
    row.map((one, across) => ({
      input: Buffer.from(
        svgDocument(one).replace('<svg', `<svg width="${width - 8}" height="${height - 8}"`),
      ),
      left: across * width + 4,
      top: down * height + 4,
    })),
  );
  const size = { width: Math.max(...rows.map(({ length }) => length)) * width, height: rows.length * height };
  await sharp({ create: { ...size, channels: 3, background: COLORS.ground } })
    .composite(cells)
    .toFile(join(folder, `${name}.png`));
}

/** The eight outfits that between them hold every item. */
const outfits: Outfit[] = ITEMS.clothes.map((first, index) =>
  outfitOf((category) => fromShelf(ITEMS[category][index] ?? first)),
);

async function drawSheets(): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const dressed = (draw: typeof standingDoll): Art[][] =>
    DOLLS.map((doll) => outfits.map((outfit) => draw(doll, outfit)));
  await sheet('standing', { width: 224, height: 404 }, dressed(standingDoll));
  await sheet('sitting', { width: 200, height: 250 }, dressed(sittingDoll));
  await sheet(
    'patterns',
    { width: 156, height: 170 },
    ITEMS.clothes.flatMap((item) =>
      [PALETTES[item].slice(0, 2), PALETTES[item].slice(2)].map((colours) =>
        colours.flatMap((colour) =>
          PATTERNS.map((pattern) => shelved({ item, colour, pattern }, 'mina').picture),
        ),
      ),
    ),
  );
  await sheet(
    'shoes-and-glasses',
    { width: 170, height: 150 },
    ITEMS.shoes.map((shoes, index) =>
      [shoes, ITEMS.glasses[index] ?? shoes].flatMap((item) =>
        PALETTES[item].map((colour) => shelved({ item, colour, pattern: 'plain' }, 'mina').picture),
      ),
    ),
  );
}

void drawSheets();
