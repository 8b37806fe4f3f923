import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Page } from '@/books/book';
import { PAGE_FRAME } from '@/books/compose';
import { GestureHint } from '@/kit/game/GestureHint';
import { Pager } from '@/kit/pager/Pager';
import { IconControl } from '@/kit/screen/IconControl';
import { useShowing } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import { useIdle } from '@/kit/screen/useIdle';
import { useSounding } from '@/kit/sound/director';
import { useAudible } from '@/kit/sound/sound';
import { useDirector } from '@/kit/sound/useDirector';
import { useForeground } from '@/kit/stores/foreground';
import { useCurrentLanguage, useSoundOn } from '@/kit/stores/settings';
import { type Box, boxAround } from '@/utils/geometry';

import { Illustrated } from './Illustrated';
import { PageText } from './PageText';
import { useBookStrings } from './strings';

/** Time enough for a parent to read a page aloud. After it, a book that was put down lets the phone sleep. */
const LINGER_MS = 120_000;

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

type ReaderProps = { readonly pages: readonly Page[]; readonly onFinish: () => void };

export function Reader({ pages, onFinish }: ReaderProps): ReactElement {
  const { width, height, rightCorner } = useStage();
  const t = useBookStrings();
  const { speak, effect, warm } = useDirector();
  const language = useCurrentLanguage();
  const soundOn = useSoundOn();
  const audible = useAudible();
  const inView = [useShowing(), useForeground()].every(Boolean);
  const talking = useSounding((sounding) => sounding.talking);
  const [wanted, setWanted] = useState(0);
  const [putDown, setPutDown] = useState(false);
  // A newer version of a downloaded book may be shorter.
  const index = Math.min(wanted, pages.length - 1);
  const audio = pages[index]?.audio[language];
  const text = pages[index]?.text[language];

  function narrate(): void {
    speak(...(audio ? [audio] : []));
  }
  const narrateAfresh = useLatestCallback(narrate);
  useEffect(() => {
    if (inView && audible) narrateAfresh();
  }, [index, language, inView, audible, narrateAfresh]);
  useEffect(() => warm(['page']), [warm]);
  useIdle(LINGER_MS, () => setPutDown(true));

  function turnTo(next: number): void {
    if (next === pages.length) return onFinish();
    effect('page');
    setWanted(next);
    setPutDown(false);
  }

  const across = (share: number): Box => boxAround({ x: width * share, y: height * 0.45 }, 0);

  return (
    <>
      <Pager
        pages={pages}
        index={index}
        onTurn={turnTo}
        testID={`page-${index + 1}`}
        renderPage={({ image }) => (
          <Illustrated image={image} frame={PAGE_FRAME} width={width} height={height} />
        )}
      />
      {soundOn ? (
        <IconControl
          box={{ ...rightCorner, y: rightCorner.y + rightCorner.height }}
          icon="refresh"
          label={t('replay')}
          testID="replay"
          ignoresSwipes
          onTap={narrate}
        />
      ) : text ? (
        <PageText text={text} />
      ) : null}
      {/* The wait for the paw begins once the page has been read. */}
      {!talking && <GestureHint gesture={{ drag: across(0.7), to: across(0.3) }} firstVisit="book" />}
      {inView && (talking || !putDown) && <StayAwake />}
    </>
  );
}
