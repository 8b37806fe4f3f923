import { type ReactElement, useEffect, useMemo } from 'react';

import { BOOKS } from '@/books';
import type { Page } from '@/books/book';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useShowing } from '@/kit/screen/showing';
import { type BookPage, usePlayable, useReadyItems } from '@/services/content/ready';

import { type RouteProps, useGo } from '../routes';
import { Reader } from './Reader';

function toPage({ imagePath, audioEn, audioTr, textEn, textTr }: BookPage): Page {
  return {
    image: { uri: imagePath },
    audio: { en: audioEn ? { uri: audioEn } : null, tr: audioTr ? { uri: audioTr } : null },
    text: { en: textEn, tr: textTr },
  };
}

export function BookScreen({ route }: RouteProps<'Book'>): ReactElement {
  const { id, downloaded } = route.params;
  const go = useGo();
  const showing = useShowing();
  const bundled = BOOKS.find((book) => !downloaded && book.id === id);
  const item = useReadyItems('book').find((book) => downloaded && book.id === id);
  const playable = usePlayable(item);
  const pages = useMemo(() => bundled?.pages ?? playable?.pages.map(toPage), [bundled, playable]);

  // While Time's Up lay over it, a parent may have deleted the book, or chosen a language that it lacks.
  const gone = !bundled && !item;
  useEffect(() => {
    if (gone && showing) go.back();
  }, [gone, showing, go]);

  return (
    <ChildScreen name="book" onBack={go.back}>
      {pages && <Reader pages={pages} onFinish={go.back} />}
    </ChildScreen>
  );
}
