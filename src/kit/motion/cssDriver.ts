// Reanimated's own component makes these same calls, but needs more React components for each view, and a render
// for each change. They are not public API: tsconfig.json finds their types, and the phone bundle tests run them.
import type { View, ViewStyle } from 'react-native';
import { getViewInfo } from 'react-native-reanimated/src/createAnimatedComponent/getViewInfo';
import { CSSManager, markNodeAsRemovable } from 'react-native-reanimated/src/css/native/index';
import { getShadowNodeWrapperFromRef } from 'react-native-reanimated/src/fabricUtils';

export type CssDriver = { readonly update: (style: ViewStyle) => void; readonly stop: () => void };

/** Runs CSS animations and transitions on a view that is mounted already. */
export function driveCss(view: View): CssDriver {
  const host = view as Parameters<typeof getShadowNodeWrapperFromRef>[0];
  const shadowNodeWrapper = getShadowNodeWrapperFromRef(host);
  const manager = new CSSManager({ viewTag: null, ...getViewInfo(host), shadowNodeWrapper });
  return {
    update: (style) => manager.update(style),
    stop() {
      manager.unmountCleanup();
      markNodeAsRemovable(shadowNodeWrapper);
    },
  };
}
