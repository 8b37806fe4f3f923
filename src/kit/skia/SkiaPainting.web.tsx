import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { Drawing } from '@/components/Drawing';

import { paintingArt, type PaintingProps } from './painting';
import type { Engine } from './webEngine';

const useEngine = create<Engine | null>(() => null);

async function loadEngine(): Promise<void> {
  if (useEngine.getState()) return;
  const { startEngine } = await import('./webEngine');
  useEngine.setState(await startEngine(), true);
}

/** Paints with Skia, which is fetched when the first one is shown. Until then, or if that fails, it is drawn as SVG. */
export function SkiaPainting({ painting, box }: PaintingProps): ReactElement {
  const engine = useEngine();
  useEffect(() => void loadEngine().catch(() => undefined), []);
  return engine ? (
    <engine.SkiaCanvas painting={painting} box={box} />
  ) : (
    <Drawing art={paintingArt(painting)} box={box} />
  );
}
