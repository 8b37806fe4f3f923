import { Image } from 'expo-image';
import isEqual from 'fast-deep-equal';
import { btoa } from 'js-base64';
import { memo, type ReactElement, useMemo } from 'react';

import { type Art, type Fit, svgDocument } from '@/utils/art';
import type { Box } from '@/utils/geometry';

import { placeOrFill } from './placeOrFill';

export type DrawingProps = {
  readonly art: Art;
  /** Left out, the drawing fills its parent. */
  readonly box?: Box;
  readonly fit?: Fit;
  readonly testID?: string;
};

function SvgImage({ art, box, fit = 'contain', testID }: DrawingProps): ReactElement {
  const svg = svgDocument(art);
  const source = useMemo(() => ({ uri: `data:image/svg+xml;base64,${btoa(svg)}` }), [svg]);
  return (
    <Image
      testID={testID}
      source={source}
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
