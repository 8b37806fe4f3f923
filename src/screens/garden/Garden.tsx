import type { ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { Tappable } from '@/kit/touch/Tappable';

import { lines } from './lines';

const TENT = { x: 100, y: 120, width: 140, height: 140 };

export function Garden({ onOpen }: { readonly onOpen?: () => void }): ReactElement {
  return (
    <ChildScreen name="garden">
      <Tappable box={TENT} label={lines.tent} testID="hotspot-tent" onTap={onOpen}>
        <Tile size={TENT} family="coral" />
      </Tappable>
    </ChildScreen>
  );
}
