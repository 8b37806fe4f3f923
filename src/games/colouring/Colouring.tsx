import type { ReactElement } from 'react';

import { Drawing, type GameProps, Meadow, Modes, useLiveState } from '@/kit';
import { paintingArt } from '@/kit/skia';

import { Desk } from './components/Desk';
import { lines, pictureLines } from './lines';
import { PICTURE_IDS, type PictureId } from './pictures';
import { openPages, type Page, savedFrom } from './rules';
import { paintSheet } from './sheet';

export function Colouring({ progress, saveProgress }: GameProps): ReactElement {
  const [pages, setPages, pagesNow] = useLiveState(() => openPages(progress.colouringSaved));
  const change = (id: PictureId, page: Page): void => {
    if (page === pagesNow()[id]) return;
    setPages({ ...pagesNow(), [id]: page });
    saveProgress({ colouringSaved: savedFrom(pagesNow()), lastLevel: id });
  };
  return (
    <>
      <Meadow family="orange" />
      <Modes
        question={lines.choose}
        modes={PICTURE_IDS.map((id) => ({
          id,
          family: 'orange',
          name: pictureLines[id],
          draw: (box) => <Drawing art={paintingArt(paintSheet(id, pages[id].fills))} box={box} />,
          view: (
            <Desk
              id={id}
              page={pages[id]}
              pageNow={() => pagesNow()[id]}
              onChange={(page) => change(id, page)}
            />
          ),
        }))}
      />
    </>
  );
}
