import { type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IsShowingNow, useShowing } from './showing';
import { ShowingScope } from './ShowingScope';
import { SpeakerNow } from './useAnnouncement';

const nobody = (): null => null;

type CoverableProps = {
  readonly covered: boolean;
  /** How long the cover takes to arrive. The children stay in sight until then. */
  readonly ms: number;
  readonly children: ReactNode;
};

/** Part of a screen that keeps its views and state beneath another, where it takes no touches and makes no sound. */
export function Coverable({ covered, ms, children }: CoverableProps): ReactElement {
  const screenIsShowingNow = use(IsShowingNow);
  const isShowingNow = useLatestCallback(() => !covered && screenIsShowingNow());
  const showing = useShowing() && !covered;
  const speakerNow = use(SpeakerNow);
  const [hidden, setHidden] = useState(false);
  if (hidden && !covered) setHidden(false);
  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setHidden(true), ms);
    return () => clearTimeout(timer);
  }, [covered, ms]);

  return (
    <ShowingScope showing={showing} isShowingNow={isShowingNow}>
      <View collapsable={false} aria-hidden={covered} style={[styles.filling, hidden && HIDDEN]}>
        <SpeakerNow value={covered ? nobody : speakerNow}>{children}</SpeakerNow>
      </View>
    </ShowingScope>
  );
}

/** `display: 'none'` would drop a phone's native views. Only browsers read `visibility`, which also stops the Tab key. */
const HIDDEN = { opacity: 0, visibility: 'hidden' } as ViewStyle;

const styles = StyleSheet.create({ filling: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' } });
