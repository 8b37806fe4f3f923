import { type RefObject, use, useEffectEvent, useLayoutEffect, useRef } from 'react';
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
  const measure = useEffectEvent(() =>
    enabled && isShowingNow() ? (view.current?.getBoundingClientRect() ?? null) : null,
  );
  const onDown = useEffectEvent((finger: Finger) => options.onDown?.(finger));
  const onMove = useEffectEvent((finger: Finger) => options.onMove?.(finger));
  const onEnd = useEffectEvent((finger: Finger, ending: Ending) => options.onEnd?.(finger, ending));
  useLayoutEffect(() => touches.add({ measure, onTop, onDown, onMove, onEnd }), [onTop]);
  return view;
}
