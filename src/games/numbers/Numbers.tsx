import type { ReactElement } from 'react';

import { type GameProps, Meadow, Modes } from '@/kit';

import { MODE_PICTURES } from './art';
import { Count } from './modes/Count';
import { Match } from './modes/Match';
import { Order } from './modes/Order';
import { Place } from './modes/Place';
import { Recognise } from './modes/Recognise';
import { reachFrom, widened } from './rules';
import { useStrings } from './strings';

const MENU = [
  { name: 'recognise', View: Recognise, family: 'purple' },
  { name: 'count', View: Count, family: 'green' },
  { name: 'place', View: Place, family: 'blue' },
  { name: 'order', View: Order, family: 'orange' },
  { name: 'match', View: Match, family: 'pink' },
] as const;

export function Numbers({ progress, saveProgress }: GameProps): ReactElement {
  const t = useStrings();
  const reach = reachFrom(progress.lastLevel);
  const widen = (): void => saveProgress({ lastLevel: String(widened(reach)) });
  const modes = MENU.map(({ name, View, family }) => ({
    name,
    family,
    picture: MODE_PICTURES[name],
    label: t(name),
    view: <View reach={reach} onRoundDone={widen} />,
  }));
  return (
    <>
      <Meadow family="blue" />
      <Modes modes={modes} />
    </>
  );
}
