import { type RefObject, use, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import { IsShowingNow } from '../screen/showing';
import type { TargetRules, TouchHandlers } from './target';
import { touches } from './touches';

type TargetOptions = TouchHandlers & TargetRules & { readonly enabled?: boolean };

/** Makes the view that takes the returned ref a target for fingers, wherever it has moved to. */
export function useTouchTarget(options: TargetOptions): RefObject<View | null> {
  const { onTop, backdrop, ignoresSwipes, shortTapOnly } = options;
  const view = useRef<View>(null);
  const isShowingNow = use(IsShowingNow);
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });
  useLayoutEffect(
    () =>
      touches.add({
        onTop,
        backdrop,
        ignoresSwipes,
        shortTapOnly,
        measure: () =>
          latest.current.enabled !== false && isShowingNow()
            ? (view.current?.getBoundingClientRect() ?? null)
            : null,
        onDown: (finger) => latest.current.onDown?.(finger),
        onEnd: (finger, ending) => latest.current.onEnd?.(finger, ending),
        // The router reads whether these two are there at all.
        get onEnter() {
          return latest.current.onEnter;
        },
        get onMove() {
          return latest.current.onMove;
        },
      }),
    [isShowingNow, onTop, backdrop, ignoresSwipes, shortTapOnly],
  );
  return view;
}
