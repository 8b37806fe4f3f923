import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';

import { BOWER } from '../garden/art/bower';
import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';

export function SleepScreen(): ReactElement {
  const go = useGo();
  return (
    <ChildScreen name="sleep" announce={usePlaceName('sleep')} onBack={go.back}>
      <Drawing art={BOWER.arch} box={useStage().board} />
    </ChildScreen>
  );
}
