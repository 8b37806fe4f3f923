// Turns the user's files into those of an item, inside `folder`.
import { basename, join } from 'node:path';

import { locate } from '../files';
import {
  ENGLISH_THUMBNAIL,
  forEachLanguage,
  type Item,
  type Page,
  type PerLanguage,
  THUMBNAIL,
} from '../item';
import { makePicture, PICTURE_SIDE, THUMBNAIL_SIDE } from '../media/picture';
import { makeVoice } from '../media/sound';
import { makeVideo, makeVideoThumbnail } from '../media/video';
import type { Progress } from '../progress';
import { Refusal } from '../refusal';
import { readBookFolder } from './bookFolder';

type Paths = Partial<PerLanguage<string | null>>;

export type Source =
  | { readonly kind: 'video'; readonly video: Paths }
  | { readonly kind: 'picture'; readonly picture: string; readonly caption: Paths }
  | { readonly kind: 'book'; readonly folder: string };

type VideoFiles = Pick<Extract<Item, { kind: 'video' }>, 'video' | 'thumbEn'>;

type Workshop = { readonly folder: string; readonly progress: Progress };

/** Finds every file first, so that a slip in the second name does not cost the first one's conversion. */
function locateAll({ tr, en }: Paths): PerLanguage<string | null> {
  return { tr: tr ? locate(tr) : null, en: en ? locate(en) : null };
}

async function picture(source: string, name: string, { folder, progress }: Workshop): Promise<string> {
  progress(`Converting ${basename(source)}`);
  await makePicture(source, join(folder, name), PICTURE_SIDE);
  return name;
}

function voices(paths: Paths, stem: string, { folder, progress }: Workshop): Promise<Page['voice']> {
  const sources = locateAll(paths);
  return forEachLanguage(async (language) => {
    const [source, name] = [sources[language], `${stem}-${language}.m4a`];
    if (!source) return null;
    progress(`Levelling ${basename(source)}`);
    await makeVoice(source, join(folder, name));
    return name;
  });
}

async function videos(paths: Paths, { folder, progress }: Workshop): Promise<VideoFiles> {
  const sources = locateAll(paths);
  const made = new Map<string, string>();
  const names = await forEachLanguage(async (language) => {
    const source = sources[language];
    if (!source) return null;
    const name = sources.tr === sources.en ? 'video.mp4' : `video-${language}.mp4`;
    if (!made.has(source)) await makeVideo(source, join(folder, name), progress);
    made.set(source, name);
    return name;
  });
  const [first, english] = made.values();
  if (!first) throw new Refusal('Name the video: one file for both languages, or --tr and --en.');
  await makeVideoThumbnail(join(folder, first), join(folder, THUMBNAIL));
  if (!english) return { video: names };
  await makeVideoThumbnail(join(folder, english), join(folder, ENGLISH_THUMBNAIL));
  return { video: names, thumbEn: ENGLISH_THUMBNAIL };
}

async function pages(source: string, workshop: Workshop): Promise<Page[]> {
  const book = readBookFolder(locate(source, 'folder'));
  const made: Page[] = [];
  for (const [index, page] of book.pages.entries()) {
    const stem = `page-${index + 1}`;
    made.push({
      picture: await picture(locate(page.picture), `${stem}.jpg`, workshop),
      voice: await voices(page.voice, stem, workshop),
      text: page.text,
    });
  }
  await makePicture(book.cover, join(workshop.folder, THUMBNAIL), THUMBNAIL_SIDE);
  return made;
}

export async function prepare(source: Source, title: Item['title'], workshop: Workshop): Promise<Item> {
  if (source.kind === 'video') return { kind: 'video', title, ...(await videos(source.video, workshop)) };
  if (source.kind === 'book') return { kind: 'book', title, pages: await pages(source.folder, workshop) };
  const name = await picture(locate(source.picture), 'picture.jpg', workshop);
  // From the converted picture, since decoding a phone's photo takes seconds.
  await makePicture(join(workshop.folder, name), join(workshop.folder, THUMBNAIL), THUMBNAIL_SIDE);
  return {
    kind: 'picture',
    title,
    picture: name,
    caption: await voices(source.caption, 'caption', workshop),
  };
}
