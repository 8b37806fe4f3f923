// What a browser forgives and a phone's native code does not, checked on a rendered tree.
import type { ReactTestInstance } from 'react-test-renderer';

import { drawingFaults, svgIn } from './drawingFaults';
import { motionStyles } from './fakeCssDriver';

// Reanimated's code that prepares styles for a phone is run here, up to its calls into C++.
jest.mock('react-native-reanimated/src/css/native/proxy');
const { CSSManager } = jest.requireActual('react-native-reanimated/src/css/native');

/** Gives the number of drawings. */
export function expectDrawingsFit(root: ReactTestInstance): number {
  const drawings = root
    .findAll(({ type }) => String(type) === 'ViewManagerAdapter_ExpoImage')
    .flatMap(({ props }) => svgIn(props.source[0]?.uri) ?? []);
  expect(drawings.flatMap(drawingFaults)).toEqual([]);
  return drawings.length;
}

/** Throws where a phone would. Gives the number of moving views. */
export function expectMotionFits(): number {
  const styles = [...motionStyles.values()];
  styles.forEach((style, viewTag) => {
    const manager = new CSSManager({ viewTag, shadowNodeWrapper: {} });
    // Under Jest, `css.keyframes` makes a browser's rule, so its frames are taken out again.
    manager.update({ ...style, animationName: style.animationName?.cssRules ?? style.animationName });
    manager.unmountCleanup();
  });
  return styles.length;
}
