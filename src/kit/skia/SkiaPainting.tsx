import { type ReactElement, useEffect, useState } from 'react';

import { Drawing } from '@/components/Drawing';
import { loadable } from '@/utils/loadable';

import type { EaselProps } from './engine';
import { paintingArt } from './painting';

// The one way in to the library. A second importer would move it into the code that every launch loads.
const skia = loadable(async () => (await import('./engine')).startEngine());

/** Paints with Skia, which loads when the first one is shown. Until then, or if it cannot load, it is drawn as SVG. */
export function SkiaPainting({ painting, box }: EaselProps): ReactElement {
  const [engine, setEngine] = useState(skia.peek);
  useEffect(() => void skia.load().then(setEngine, () => undefined), []);
  return engine ? (
    <engine.Easel painting={painting} box={box} />
  ) : (
    <Drawing art={paintingArt(painting)} box={box} />
  );
}
