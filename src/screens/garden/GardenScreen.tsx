import type { ReactElement } from 'react';

import { useGo } from '../routes';
import { Garden } from './Garden';

export function GardenScreen(): ReactElement {
  const go = useGo();
  return <Garden onOpen={() => go.open('PlayTent')} />;
}
