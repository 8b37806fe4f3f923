// What the child's screens use.
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import { watchPhotoErrors } from '@/components/photoErrors';
import { useCurrentLanguage } from '@/kit/stores/settings';

import type { Kind } from './catalog';
import { content } from './content';
import { files } from './files';
import { hasCopy, type ReadyItem } from './item';
import { openFolder, type Playable } from './playable';

export type { BookPage } from './catalog';
export { type ReadyItem, titleOf } from './item';
export type { Playable } from './playable';

/** False for the moment after launch in which an empty list means nothing yet. */
export function useContentLoaded(): boolean {
  return content.useStatus(({ phase }) => phase !== 'loading');
}

/** All that can be played in the current language, newest first. What arrives meanwhile joins at the end, so nothing moves under a finger. */
export function useReadyItems(kind: Kind): readonly ReadyItem[] {
  const language = useCurrentLanguage();
  const items = content.useItems();
  const unplayable = content.useStatus((status) => status.unplayable);
  const [places] = useState(() => new Map<string, number>());
  useEffect(() => void content.start(), []);

  return useMemo(() => {
    const ready = items
      .filter(hasCopy)
      .filter(({ copy }) => copy.kind === kind && copy.languages.includes(language))
      .filter(({ localPath }) => !unplayable.includes(localPath));
    for (const { id } of ready) if (!places.has(id)) places.set(id, places.size);
    return ready.sort((a, b) => (places.get(a.id) ?? 0) - (places.get(b.id) ?? 0));
  }, [items, kind, language, unplayable, places]);
}

/**
 * The item's files in the current language, or `undefined` for the moment that they take to open.
 * A newer version does not remove them while they show. An item that cannot be opened, or has a picture that cannot be
 * decoded, leaves `useReadyItems`.
 */
export function usePlayable(item: ReadyItem | undefined): Playable | undefined {
  const language = useCurrentLanguage();
  const folder = item?.copy.languages.includes(language) ? item.localPath : undefined;
  const [opened, setOpened] = useState<{ key: string; playable: Playable }>();

  useEffect(() => {
    if (folder === undefined) return;
    let wanted = true;
    const letGo = content.hold(folder);
    openFolder(files, folder, language).then(
      (playable) => wanted && setOpened({ key: `${folder}/${language}`, playable }),
      () => wanted && content.reportUnplayable(folder),
    );
    return () => {
      wanted = false;
      letGo();
    };
  }, [folder, language]);

  const playable = opened?.key === `${folder}/${language}` ? opened.playable : undefined;
  // Before any picture that this render shows can fail.
  useLayoutEffect(() => {
    if (!playable || folder === undefined) return;
    const pictures = [playable.thumb, playable.main, ...playable.pages.map(({ imagePath }) => imagePath)];
    return watchPhotoErrors((uri) => pictures.includes(uri) && content.reportUnplayable(folder));
  }, [playable, folder]);
  return playable;
}
