import type * as Library from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { type TurboModule, TurboModuleRegistry } from 'react-native';

import { LineArt } from '@/components/LineArt';
import { placeOrFill } from '@/components/placeOrFill';

import { drawPainting } from './drawPainting';
import { paintingArt, type PaintingProps } from './painting';

let installed: boolean | undefined;

/** The library throws as it loads if this fails, and on a phone Metro makes any module's throw fatal. So it is tried first. */
function installSkia(): boolean {
  try {
    const native = TurboModuleRegistry.get<TurboModule & { install: () => boolean }>('RNSkiaModule');
    return native?.install() === true;
  } catch {
    return false;
  }
}

function SkiaCanvas({ painting, box }: PaintingProps): ReactElement {
  // By their own paths, since the library's index would also start its React renderer, which we do not use.
  // An `import` would put that source under our compiler's stricter rules.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const { Skia }: typeof Library = require('@shopify/react-native-skia/src/skia/Skia');
  const { SkiaPictureView }: typeof Library = require('@shopify/react-native-skia/src/views/SkiaPictureView');
  /* eslint-enable @typescript-eslint/no-require-imports */
  const { width, height } = box;
  // The garbage collector frees a picture once the view has let go of it.
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
    drawPainting(Skia, canvas, painting, { width, height });
    return recorder.finishRecordingAsPicture();
  }, [Skia, painting, width, height]);
  return <SkiaPictureView picture={picture} style={placeOrFill(box)} />;
}

function hasSkia(): boolean {
  return (installed ??= installSkia());
}

/** Paints with Skia, which starts when the first one is shown. If it cannot, the same marks are drawn as SVG. */
export function SkiaPainting({ painting, box }: PaintingProps): ReactElement {
  return hasSkia() ? (
    <SkiaCanvas painting={painting} box={box} />
  ) : (
    <LineArt art={paintingArt(painting)} box={box} />
  );
}
