import type { View } from 'react-native';
import { CSSManager } from 'react-native-reanimated/lib/module/css/web/index';

import type { CssDriver } from './cssDriver';

function cssTransform(steps: readonly object[]): string {
  return steps
    .flatMap(Object.entries)
    .map(([name, amount]) => `${name}(${amount}${name.startsWith('translate') ? 'px' : ''})`)
    .join(' ');
}

export function driveCss(view: View): CssDriver {
  const element = view as unknown as HTMLElement;
  const manager = new CSSManager({ viewTag: element, shadowNodeWrapper: null, DOMElement: element });
  return {
    update(style) {
      manager.update(style);
      // A browser eases to the element's own style, which a render alone would otherwise set.
      if (Array.isArray(style.transform)) element.style.transform = cssTransform(style.transform);
    },
    stop: () => manager.unmountCleanup(),
  };
}
