import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';

import { WINDOW_DOOR } from '../picture-house/art';
import { doorLines } from '../picture-house/lines';
import { useGo } from '../routes';

export function WindowScreen(): ReactElement {
  const go = useGo();
  return (
    <ChildScreen name="window" announce={doorLines.window} onBack={go.back}>
      <Drawing art={WINDOW_DOOR} box={useStage().board} />
    </ChildScreen>
  );
}
