import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Art } from '@/utils/art';
import { type Box, placeAt } from '@/utils/geometry';

import { Drawing } from './Drawing';

/** One of our drawings, a bundled picture file, or a downloaded one. */
export type PictureSource = Art | number | { readonly uri: string };

type PictureProps = {
  readonly source: PictureSource;
  /** Left out, the picture fills its parent. */
  readonly box?: Box;
  readonly fit?: 'contain' | 'cover';
};

function isArt(source: PictureSource): source is Art {
  return typeof source === 'object' && 'markup' in source;
}

export function Picture({ source, box, fit = 'contain' }: PictureProps): ReactElement {
  if (isArt(source)) return <Drawing art={source} box={box} fit={fit} />;
  return (
    <Image
      source={source}
      contentFit={fit}
      accessible={false}
      alt=""
      loading="eager"
      pointerEvents="none"
      style={box ? placeAt(box) : StyleSheet.absoluteFill}
    />
  );
}
