import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Companions, layOutGame, Round, useStage } from '@/kit';

type SceneProps = Omit<ComponentProps<typeof Companions>, 'box'> & {
  /** The children fade in afresh when it changes. */
  readonly turn?: number;
  readonly children: ReactNode;
};

/** The guides in their corner, and a mode's pieces. */
export function Scene({ turn = 0, children, ...companions }: SceneProps): ReactElement {
  const { guides, bubble } = layOutGame(useStage());
  return (
    <>
      <Companions box={guides} bubbleBox={bubble} {...companions} />
      <Round turn={turn}>{children}</Round>
    </>
  );
}
