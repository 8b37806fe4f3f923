import { type ReactElement, type ReactNode, useState } from 'react';

import { FADE_IN, type Move } from '../motion/moves';
import { Moving } from '../motion/Moving';

type MovingOnDemandProps = { readonly move: Move | undefined; readonly children: ReactNode };

/** Mounts its animated view at the first move, which keeps a game quick to open. That remounts the children, once. */
export function MovingOnDemand({ move, children }: MovingOnDemandProps): ReactElement {
  const [hasMoved, setHasMoved] = useState(false);
  if (move && !hasMoved) setHasMoved(true);
  return hasMoved ? <Moving move={move}>{children}</Moving> : <>{children}</>;
}

type RoundProps = { readonly turn: number; readonly children: ReactNode };

/** A round's pieces, which start afresh and fade in at each turn after the first. */
export function Round({ turn, children }: RoundProps): ReactElement {
  return (
    <MovingOnDemand key={turn} move={turn > 0 ? FADE_IN : undefined}>
      {children}
    </MovingOnDemand>
  );
}
