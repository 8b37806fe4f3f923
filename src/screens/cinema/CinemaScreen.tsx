import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';

import { CINEMA_DOOR } from '../picture-house/art';
import { doorLines } from '../picture-house/lines';
import { useGo } from '../routes';

export function CinemaScreen(): ReactElement {
  const go = useGo();
  return (
    <ChildScreen name="cinema" announce={doorLines.cinema} onBack={go.back}>
      <Drawing art={CINEMA_DOOR} box={useStage().board} />
    </ChildScreen>
  );
}
