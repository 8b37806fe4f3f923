import type { ReactElement } from 'react';

import type { Art } from '@/utils/art';
import type { Box } from '@/utils/geometry';

import { Drawing } from './Drawing';
import { Photo, type PhotoProps } from './Photo';

/** One of our drawings, a bundled picture file, or a downloaded one. */
export type PictureSource = Art | PhotoProps['source'];

type PictureProps = {
  readonly source: PictureSource;
  /** Left out, the picture fills its parent. */
  readonly box?: Box;
  readonly fit?: PhotoProps['fit'];
};

export function Picture({ source, box, fit = 'contain' }: PictureProps): ReactElement {
  const drawn = typeof source === 'object' && 'markup' in source;
  return drawn ? <Drawing art={source} box={box} fit={fit} /> : <Photo source={source} box={box} fit={fit} />;
}
