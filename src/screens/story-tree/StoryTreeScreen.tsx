import { type ReactElement, useMemo } from 'react';

import { BOOKS } from '@/books';
import { Drawing } from '@/components/Drawing';
import { MoreArrow } from '@/kit/game/MoreArrow';
import { usePages } from '@/kit/game/usePages';
import { Companions } from '@/kit/guides/Companions';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';
import { useCurrentLanguage } from '@/kit/stores/settings';
import { type ReadyItem, titleOf, usePlayable, useReadyItems } from '@/services/content/ready';

import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';
import { HangingBook, type HangingBookProps } from './HangingBook';
import { COVERS_PER_PAGE, layOutTree } from './layout';
import { drawTree } from './treeArt';

type DownloadedProps = Pick<HangingBookProps, 'box' | 'onOpen'> & { readonly item: ReadyItem };

function DownloadedBook({ item, ...rest }: DownloadedProps): ReactElement {
  const thumb = usePlayable(item)?.thumb;
  const title = titleOf(item, useCurrentLanguage());
  return (
    <HangingBook
      {...rest}
      id={item.id}
      title={title}
      family="blue"
      cover={thumb ? { uri: thumb } : undefined}
    />
  );
}

export function StoryTreeScreen(): ReactElement {
  const go = useGo();
  const stage = useStage();
  const language = useCurrentLanguage();
  const { shown, count, turn } = usePages([...BOOKS, ...useReadyItems('book')], COVERS_PER_PAGE);
  const layout = useMemo(() => layOutTree(stage, shown.length), [stage, shown.length]);
  const tree = useMemo(() => drawTree(stage, layout), [stage, layout]);

  return (
    <ChildScreen name="tree" announce={usePlaceName('tree')} onBack={go.back}>
      <Drawing art={tree} />
      {shown.map((book, index) => {
        const box = layout.covers[index];
        const { id } = book;
        const onOpen = (): void => go.open('Book', { id, downloaded: 'copy' in book });
        if (!box) return null;
        return 'copy' in book ? (
          <DownloadedBook key={`downloaded ${id}`} item={book} box={box} onOpen={onOpen} />
        ) : (
          <HangingBook {...book} key={id} title={book.title[language]} box={box} onOpen={onOpen} />
        );
      })}
      <Companions box={layout.guides} />
      {count > 1 && <MoreArrow onTap={turn} />}
    </ChildScreen>
  );
}
