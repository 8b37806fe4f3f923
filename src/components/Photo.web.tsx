import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import { reportPhotoError } from './photoErrors';
import { placeOrFill } from './placeOrFill';
import type { PhotoProps } from './Photo';

/** expo-image measures the page each time it renders in a browser, which stalls every screen with many pictures. */
export function Photo({ source, box, fit }: PhotoProps): ReactElement {
  const { uri } = typeof source === 'object' ? source : Asset.fromModule(source);
  return (
    <img
      src={uri}
      alt=""
      draggable={false}
      onError={() => reportPhotoError(source)}
      style={{ ...placeOrFill(box), objectFit: fit }}
    />
  );
}
