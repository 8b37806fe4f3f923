import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';

import { placeOrFill } from '@/components/placeOrFill';

import { drawPainting } from './drawPainting';
import type { PaintingProps } from './painting';

export type Engine = { readonly SkiaCanvas: typeof SkiaCanvas };

/** Finer than this costs time that no eye repays. */
const MOST_PIXELS_PER_POINT = 2;

/** Paints on a software surface: the library's own view is blank without WebGL, and keeps a surface for each resize. */
function SkiaCanvas({ painting, box }: PaintingProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  const density = Math.min(PixelRatio.get(), MOST_PIXELS_PER_POINT);
  const width = Math.ceil(box.width * density);
  const height = Math.ceil(box.height * density);
  useLayoutEffect(() => {
    const surface = element.current && CanvasKit.MakeSWCanvasSurface(element.current);
    if (!surface) return;
    const canvas = new JsiSkCanvas(CanvasKit, surface.getCanvas());
    canvas.clear(CanvasKit.TRANSPARENT);
    drawPainting(JsiSkApi(CanvasKit), canvas, painting, { width, height });
    surface.flush();
    surface.dispose();
  }, [painting, width, height]);
  return <canvas aria-hidden ref={element} width={width} height={height} style={placeOrFill(box)} />;
}

export async function startEngine(): Promise<Engine> {
  // Fetched here, because the library turns a failed fetch into an uncaught error and never tries again.
  const response = await fetch(Asset.fromModule(wasm).uri);
  if (!response.ok) throw new Error(`Skia's engine answered ${response.status}`);
  const address = URL.createObjectURL(new Blob([await response.blob()], { type: 'application/wasm' }));
  await LoadSkiaWeb({ locateFile: () => address });
  URL.revokeObjectURL(address);
  return { SkiaCanvas };
}
