import type { ReactElement } from 'react';

import { Bobi } from '@/kit/guides/Bobi';
import { Ela } from '@/kit/guides/Ela';
import { useStage } from '@/kit/screen/stage';

export function NightScene(): ReactElement {
  const { board } = useStage();
  const half = { ...board, width: board.width / 2 };
  return (
    <>
      <Bobi box={{ ...half, x: half.x + half.width }} pose="sleep" />
      <Ela box={half} pose="sleep" />
    </>
  );
}
