import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { type Art, type Fit, svgDocument } from '@/utils/art';
import type { Box } from '@/utils/geometry';

import { placeOrFill } from './placeOrFill';

export type DrawingProps = {
  readonly art: Art;
  /** Left out, the drawing fills its parent. */
  readonly box?: Box;
  readonly fit?: Fit;
};

export function Drawing({ art, box, fit }: DrawingProps): ReactElement {
  return (
    <View style={placeOrFill(box)}>
      <SvgXml xml={svgDocument(art, fit)} width="100%" height="100%" />
    </View>
  );
}
