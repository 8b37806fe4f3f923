import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { Box } from '@/utils/geometry';

import { reportPhotoError } from './photoErrors';
import { placeOrFill } from './placeOrFill';

export type PhotoProps = {
  /** A bundled picture file, or a downloaded one. */
  readonly source: number | { readonly uri: string };
  readonly box?: Box;
  readonly fit: 'contain' | 'cover';
};

export function Photo({ source, box, fit }: PhotoProps): ReactElement {
  return (
    <Image
      source={source}
      contentFit={fit}
      cachePolicy="memory"
      accessible={false}
      onError={() => reportPhotoError(source)}
      style={placeOrFill(box)}
    />
  );
}
