import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { icons as noto } from '@iconify-json/noto';
import sharp from 'sharp';

import { findAssetImports, listAssets } from '../lib/asset-imports';

const PICTURE_PX = 320;

export interface SyncReport {
  rendered: string[];
  removed: string[];
  problems: string[];
}

// Maps, so that a name such as "constructor" is as unknown as any other.
const drawings = new Map(Object.entries(noto.icons));
const aliases = new Map(Object.entries(noto.aliases ?? {}));

function notoSvg(file: string): string | undefined {
  const name = /^([\w-]+)\.webp$/.exec(file)?.[1] ?? '';
  const drawing = drawings.get(aliases.get(name)?.parent ?? name);
  return (
    drawing &&
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${PICTURE_PX}" height="${PICTURE_PX}" viewBox="0 0 ${noto.width} ${noto.height}">${drawing.body}</svg>`
  );
}

/** What Noto lacks is drawn here, as `drawings/<name>.svg`. */
function svgOf(file: string): string | undefined {
  const folder = join(__dirname, 'drawings');
  const own = listAssets(folder).find((name) => name.replace(/\.svg$/, '.webp') === file);
  return own ? readFileSync(join(folder, own), 'utf8') : notoSvg(file);
}

function describeUnknown(file: string, importer: string): string {
  const words = basename(file, '.webp').split('-');
  const sharedWords = (name: string): number => words.filter((word) => name.split('-').includes(word)).length;
  const similar = [...drawings.keys()]
    .filter((name) => sharedWords(name) > 0)
    .sort((a, b) => sharedWords(b) - sharedWords(a) || a.length - b.length)
    .slice(0, 5);
  const hint = similar.length > 0 ? ` Similar names: ${similar.join(', ')}.` : '';
  return `${importer} imports "${file}", which is not <a Noto name>.webp.${hint}`;
}

/** Makes `pictureDir` hold exactly the pictures that the code under `sourceDir` imports. */
export async function syncPictures(sourceDir: string, pictureDir: string): Promise<SyncReport> {
  mkdirSync(pictureDir, { recursive: true });
  const imported = findAssetImports(sourceDir, 'pictures');
  const present = listAssets(pictureDir);
  const report: SyncReport = { rendered: [], removed: [], problems: [] };

  for (const [file, importer] of imported) {
    if (present.includes(file)) continue;
    const svg = svgOf(file);
    if (!svg) {
      report.problems.push(describeUnknown(file, importer));
      continue;
    }
    await sharp(Buffer.from(svg)).webp({ quality: 88, smartSubsample: true }).toFile(join(pictureDir, file));
    report.rendered.push(file);
  }

  // Only a picture that can be made again is removed.
  report.removed = present.filter((file) => !imported.has(file) && svgOf(file));
  for (const file of report.removed) rmSync(join(pictureDir, file));
  return report;
}
