import { type RefObject, use, useLayoutEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { View } from 'react-native';

import { IsShowingNow } from '../screen/showing';
import type { Ending, Finger, TouchHandlers } from './router';
import { touches } from './touches';

type TargetOptions = TouchHandlers & { readonly enabled?: boolean; readonly onTop?: boolean };

/** Makes the view that takes the returned ref a target for fingers, wherever it has moved to. */
export function useTouchTarget(options: TargetOptions): RefObject<View | null> {
  const { enabled = true, onTop } = options;
  const view = useRef<View>(null);
  const isShowingNow = use(IsShowingNow);
  const measure = useLatestCallback(() =>
    enabled && isShowingNow() ? (view.current?.getBoundingClientRect() ?? null) : null,
  );
  const onDown = useLatestCallback((finger: Finger) => options.onDown?.(finger));
  const onMove = useLatestCallback((finger: Finger) => options.onMove?.(finger));
  const onEnd = useLatestCallback((finger: Finger, ending: Ending) => options.onEnd?.(finger, ending));
  useLayoutEffect(
    () => touches.add({ measure, onTop, onDown, onMove, onEnd }),
    [measure, onDown, onEnd, onMove, onTop],
  );
  return view;
}
