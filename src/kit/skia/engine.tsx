import type * as Library from '@shopify/react-native-skia';
import { type ComponentType, type ReactElement, useMemo } from 'react';

import { placeOrFill } from '@/components/placeOrFill';
import type { Box } from '@/utils/geometry';

import { drawPainting } from './drawPainting';
import type { Painting } from './painting';

// By their own paths, since the library's index would add its React renderer, which we do not use, to every phone.
// An `import` would put that source under our compiler's stricter rules.
/* eslint-disable @typescript-eslint/no-require-imports */
require('@shopify/react-native-skia/src/skia/NativeSetup');
const { Skia }: typeof Library = require('@shopify/react-native-skia/src/skia/Skia');
const { SkiaPictureView }: typeof Library = require('@shopify/react-native-skia/src/views/SkiaPictureView');
/* eslint-enable @typescript-eslint/no-require-imports */

export type EaselProps = { readonly painting: Painting; readonly box: Box };

export type Engine = { readonly Easel: ComponentType<EaselProps> };

function Easel({ painting, box }: EaselProps): ReactElement {
  const { width, height } = box;
  // On a phone the garbage collector frees a picture once the view has let go of it.
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
    drawPainting(Skia, canvas, painting, { width, height });
    return recorder.finishRecordingAsPicture();
  }, [painting, width, height]);
  return <SkiaPictureView picture={picture} style={placeOrFill(box)} />;
}

export function startEngine(): Promise<Engine> {
  return Promise.resolve({ Easel });
}
