import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';

import { TREE } from '../garden/art/tree';
import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';

export function StoryTreeScreen(): ReactElement {
  const go = useGo();
  return (
    <ChildScreen name="tree" announce={usePlaceName('tree')} onBack={go.back}>
      <Drawing art={TREE.crown} box={useStage().board} />
    </ChildScreen>
  );
}
