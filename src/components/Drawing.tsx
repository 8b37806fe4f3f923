import { requireNativeView } from 'expo';
import type { ImageProps, ImageSource } from 'expo-image';
import isEqual from 'fast-deep-equal';
import { btoa } from 'js-base64';
import { memo, type ReactElement } from 'react';

import { type Art, type Fit, svgDocument } from '@/utils/art';
import { cached } from '@/utils/cached';
import type { Box } from '@/utils/geometry';

import { placeOrFill } from './placeOrFill';

export type DrawingProps = {
  readonly art: Art;
  /** Left out, the drawing fills its parent. */
  readonly box?: Box;
  readonly fit?: Fit;
  readonly testID?: string;
};

// expo-image's native view. Its `Image` adds two components to each drawing, for features that none uses.
const NativeImage = requireNativeView<ImageProps & { source: ImageSource[] }>('ExpoImage');

const sources = new WeakMap<Art, ImageSource[]>();

function sourceOf(art: Art): ImageSource[] {
  return cached(sources, art, () => [{ uri: `data:image/svg+xml;base64,${btoa(svgDocument(art))}` }]);
}

function SvgImage({ art, box, fit = 'contain', testID }: DrawingProps): ReactElement {
  return (
    <NativeImage
      testID={testID}
      source={sourceOf(art)}
      contentFit={fit === 'stretch' ? 'fill' : fit}
      cachePolicy="memory"
      // iOS then paints it off the main thread, at the size shown.
      enforceEarlyResizing={fit === 'contain'}
      accessible={false}
      style={placeOrFill(box)}
    />
  );
}

/** One native view, however many shapes: expo-image reads the SVG off the script thread. */
export const Drawing = memo(SvgImage, isEqual);
