import type { GameProgress } from '@/kit';
import type { Art } from '@/kit/pure';
import { paintingArt } from '@/kit/skia';

import { latestPicture, openPages } from './rules';
import { paintSheet } from './sheet';

/** The picture that was coloured most recently, 300 by 300, or `null` while none has any colour. */
export function latestColouring({ colouringSaved, lastLevel }: GameProgress): Art | null {
  if (!colouringSaved) return null;
  const pages = openPages(colouringSaved);
  const id = latestPicture(pages, lastLevel);
  return id ? paintingArt(paintSheet(id, pages[id].fills)) : null;
}
