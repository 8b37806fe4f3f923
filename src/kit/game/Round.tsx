import type { ReactElement, ReactNode } from 'react';

import { FADE_IN } from '../motion/moves';
import { Moving } from '../motion/Moving';

type RoundProps = { readonly turn: number; readonly children: ReactNode };

/** A round's pieces, which start afresh and fade in at each turn after the first. */
export function Round({ turn, children }: RoundProps): ReactElement {
  return (
    <Moving key={turn} move={turn > 0 ? FADE_IN : undefined}>
      {children}
    </Moving>
  );
}
