// Draws the sample pack and adds it to host/samples the way a user's files are added. Needs ffmpeg.
import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { type Language, LANGUAGES } from '@/constants/languages';
import { type Art, type Line, svgDocument } from '@/kit/pure';

import { addItem } from '../../host/add/add';
import { itemsFolder } from '../../host/library';
import type { Source } from '../../host/add/prepare';
import { withScratch } from '../../host/files';
import { forEachLanguage } from '../../host/item';
import { SAMPLE_MARK, SAMPLES } from '../../host/samplePack';
import { ffmpeg } from '../lib/ffmpeg';
import { BOOK, type Film, FILMS, type Named, PICTURES, type Still } from './pack';
import { WIDTH } from './scenery';

const FPS = 24;
const [FILM_WIDTH, STILL_WIDTH] = [1280, 1600];

function clipOf(line: Line, language: Language): string {
  return join('assets/voice', language, `${line.id}.m4a`);
}

async function draw(scene: Art, width: number, file: string): Promise<string> {
  await sharp(Buffer.from(svgDocument(scene)), { density: (72 * width) / WIDTH })
    .png({ compressionLevel: 1 })
    .toFile(file);
  return file;
}

async function film({ seconds, sceneAt, speech }: Film, folder: string): Promise<Source> {
  for (let frame = 0; frame < seconds * FPS; frame++)
    await draw(sceneAt(frame / FPS), FILM_WIDTH, join(folder, `${frame}.png`));
  const delayed = speech.map(({ at }, index) => `[${index + 1}]adelay=${at * 1000}:all=1[s${index}];`);
  const tracks = speech.map((_, index) => `[s${index}]`);
  const mix = `${delayed.join('')}${tracks.join('')}amix=${speech.length}:normalize=0,apad=whole_dur=${seconds}`;
  const video = await forEachLanguage(async (language) => {
    const file = join(folder, `${language}.mov`);
    await ffmpeg([
      ...['-framerate', String(FPS), '-i', join(folder, '%d.png')],
      ...speech.flatMap(({ line }) => ['-i', clipOf(line, language)]),
      ...['-filter_complex', mix, '-c:v', 'copy', '-c:a', 'pcm_s16le', file],
    ]);
    return file;
  });
  return { kind: 'video', video };
}

async function picture({ scene, line }: Still, folder: string): Promise<Source> {
  const caption = { tr: clipOf(line, 'tr'), en: clipOf(line, 'en') };
  return { kind: 'picture', caption, picture: await draw(scene, STILL_WIDTH, join(folder, 'picture.png')) };
}

async function book(pages: readonly Still[], folder: string): Promise<Source> {
  for (const [index, { scene, line }] of pages.entries()) {
    const page = join(folder, String(index + 1));
    await draw(scene, STILL_WIDTH, `${page}.png`);
    for (const language of LANGUAGES) {
      await copyFile(clipOf(line, language), `${page}-${language}.m4a`);
      await writeFile(`${page}-${language}.txt`, line.words[language] ?? '');
    }
  }
  return { kind: 'book', folder };
}

async function add({ id, title }: Named, make: (folder: string) => Promise<Source>): Promise<void> {
  const marked = { tr: `${title.tr} ${SAMPLE_MARK.tr}`, en: `${title.en} ${SAMPLE_MARK.en}` };
  await withScratch(tmpdir(), async (folder) =>
    addItem(SAMPLES, {
      id,
      title: marked,
      source: await make(folder),
      replace: existsSync(join(itemsFolder(SAMPLES), id)),
    }),
  );
  console.log(`Made ${id}`);
}

async function makeSamples(): Promise<void> {
  for (const each of PICTURES) await add(each, (folder) => picture(each, folder));
  await add(BOOK, (folder) => book(BOOK.pages, folder));
  for (const each of FILMS) await add(each, (folder) => film(each, folder));
}

void makeSamples();
