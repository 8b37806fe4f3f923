import { Image } from 'expo-image';
import { btoa } from 'js-base64';
import { type ReactElement, useMemo } from 'react';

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

/** One native view, however many shapes: expo-image reads the SVG off the script thread and keeps it as vectors. */
export function Drawing({ art, box, fit = 'contain', testID }: DrawingProps): ReactElement {
  const svg = svgDocument(art);
  const source = useMemo(() => ({ uri: `data:image/svg+xml;base64,${btoa(svg)}` }), [svg]);
  return (
    <Image
      testID={testID}
      source={source}
      contentFit={fit === 'stretch' ? 'fill' : fit}
      cachePolicy="memory"
      accessible={false}
      style={placeOrFill(box)}
    />
  );
}
