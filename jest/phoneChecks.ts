// What a browser forgives and a phone's native code does not, checked on a rendered tree.
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

// Under Jest, Reanimated skips the code that prepares styles for a phone. It is run here, up to its calls into C++.
jest.mock('react-native-reanimated/src/css/native/proxy');
const { CSSManager } = jest.requireActual('react-native-reanimated/src/css/native');

const TAKES = { m: 'nn', l: 'nn', t: 'nn', h: 'n', v: 'n', c: 'nnnnnn', s: 'nnnn', q: 'nnnn', a: 'nnnffnn' };
const READERS = { n: /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*,?/, f: /^\s*[01],?/ };

/** SVG's path grammar. A browser draws up to a mistake; react-native-svg throws in Java, which closes the app. */
export function isWellFormedPath(path: string): boolean {
  const [start, ...steps] = path.split(/([mlthvcsqaz])/i);
  if (start.trim() || !/^m?$/i.test(steps[0] ?? '')) return false;
  for (let step = 0; step < steps.length; step += 2) {
    let rest = steps[step + 1];
    const takes = TAKES[steps[step].toLowerCase()] ?? '';
    do {
      for (const kind of takes) {
        if (!READERS[kind].test(rest)) return false;
        rest = rest.replace(READERS[kind], '');
      }
    } while (takes && rest.trim());
    if (rest.trim()) return false;
  }
  return true;
}

/** Gives the number of drawings. */
export function expectDrawingsFit(root: ReactTestInstance): number {
  const drawings = root
    .findAllByType(Image)
    .map(({ props }) => /^data:image\/svg\+xml;base64,(.*)/.exec(props.source.uri ?? '')?.[1])
    .filter((encoded) => encoded !== undefined);
  for (const xml of drawings.map(atob)) {
    // A phone drops the alpha of a gradient's colour.
    expect(xml.match(/NaN|undefined|Infinity|stop-color="(rgba|#\w{8})/)).toBeNull();
    const paths = [...xml.matchAll(/ d="([^"]*)"/g)].map(([, path]) => path);
    expect(paths.filter((path) => !isWellFormedPath(path))).toEqual([]);
    // Ids are not shared between drawings.
    expect([...xml.matchAll(/url\(#(.*?)\)/g)].filter(([, id]) => !xml.includes(`id="${id}"`))).toEqual([]);
  }
  return drawings.length;
}

/** Throws where a phone would. Gives the number of moving views. */
export function expectMotionFits(root: ReactTestInstance): number {
  const styles = root
    .findAll(({ props }) => props.style !== undefined && typeof props.style !== 'function')
    .map(({ props }) => StyleSheet.flatten(props.style))
    .filter((style) => style?.animationName ?? style?.transitionProperty);
  styles.forEach((style, viewTag) => {
    const manager = new CSSManager({ viewTag, shadowNodeWrapper: {} });
    manager.update(style);
    manager.unmountCleanup();
  });
  return styles.length;
}
