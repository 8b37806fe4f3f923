import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { svgDocument } from '@/utils/art';

import type { DrawingProps } from './Drawing';
import { placeOrFill } from './placeOrFill';

/** For a few paths that answer a finger. It shows in the same frame, which a `Drawing` does not, at a view for each path. */
export function LineArt({ art, box, fit, testID }: DrawingProps): ReactElement {
  return (
    <View testID={testID} style={placeOrFill(box)}>
      <SvgXml xml={svgDocument(art, fit)} width="100%" height="100%" />
    </View>
  );
}
