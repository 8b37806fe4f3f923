import { type ReactElement, useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  Companions,
  type GameProps,
  layOutGame,
  Meadow,
  PictureMenu,
  useDirector,
  useInnerBack,
  usePrompt,
  useStage,
} from '@/kit';
import { paintingArt } from '@/kit/skia';

import { Desk } from './components/Desk';
import { lines, pictureLines } from './lines';
import { PICTURE_IDS, type PictureId } from './pictures';
import { openPages, type Pages, savedFrom } from './rules';
import { paintSheet } from './sheet';

type MenuProps = { readonly pages: Pages; readonly onChoose: (id: PictureId) => void };

function Menu({ pages, onChoose }: MenuProps): ReactElement {
  const { guides, area } = layOutGame(useStage());
  const prompt = usePrompt({ key: 'choose', say: [lines.choose] });
  const choices = useMemo(
    () =>
      PICTURE_IDS.map((name) => ({
        name,
        picture: paintingArt(paintSheet(name, pages[name].fills)),
        family: 'orange' as const,
        label: pictureLines[name],
      })),
    [pages],
  );
  return (
    <>
      <Companions box={guides} {...prompt.guides} />
      <PictureMenu choices={choices} area={area} onChoose={onChoose} />
    </>
  );
}

export function Colouring({ progress, saveProgress }: GameProps): ReactElement {
  const [opened] = useState(() => openPages(progress.colouringSaved));
  const [pages, setPages] = useState(opened);
  const [id, setId] = useState<PictureId>();
  const { stopSpeaking } = useDirector();
  const show = (next: PictureId | undefined): void => {
    // What was being said is about the view that is leaving.
    stopSpeaking();
    setId(next);
  };
  useInnerBack(id ? () => show(undefined) : null);

  const save = useLatestCallback(() =>
    saveProgress({ colouringSaved: savedFrom(pages), lastLevel: id ?? null }),
  );
  useEffect(() => {
    if (pages !== opened) save();
  }, [pages, opened, save]);

  return (
    <>
      <Meadow family="orange" />
      {id ? (
        <Desk
          id={id}
          page={pages[id]}
          onChange={(change) => setPages((all) => ({ ...all, [id]: change(all[id]) }))}
        />
      ) : (
        <Menu pages={pages} onChoose={show} />
      )}
    </>
  );
}
