import type { ReactElement } from 'react';

import { type GameProps, Meadow, Modes } from '@/kit';

import { MODE_PICTURES } from './art';
import { menuLines } from './menuLines';
import { Count } from './modes/Count';
import { Match } from './modes/Match';
import { Order } from './modes/Order';
import { Place } from './modes/Place';
import { Recognise } from './modes/Recognise';
import { reachAfter, reachFrom } from './rules';

const MENU = [
  { id: 'recognise', View: Recognise, family: 'purple' },
  { id: 'count', View: Count, family: 'green' },
  { id: 'place', View: Place, family: 'blue' },
  { id: 'order', View: Order, family: 'orange' },
  { id: 'match', View: Match, family: 'pink' },
] as const;

export function Numbers({ progress, saveProgress }: GameProps): ReactElement {
  const reach = reachFrom(progress.lastLevel);
  const adapt = (misses: number): void => saveProgress({ lastLevel: String(reachAfter(reach, misses)) });
  const modes = MENU.map(({ id, View, family }) => ({
    id,
    family,
    picture: MODE_PICTURES[id],
    name: menuLines[id],
    view: <View reach={reach} onRoundDone={adapt} />,
  }));
  return (
    <>
      <Meadow family="blue" />
      <Modes modes={modes} />
    </>
  );
}
