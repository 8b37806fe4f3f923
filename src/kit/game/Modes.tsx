import { type ReactElement, type ReactNode, useState } from 'react';

import { TIMING } from '@/constants/timing';

import { Companions, SharedCompanions } from '../guides/Companions';
import { useStage } from '../screen/stage';
import { useIdle } from '../screen/useIdle';
import { useDirector } from '../sound/useDirector';
import type { Line } from '../voice/line';
import { useInnerBack } from './game';
import { layOutGame } from './gameLayout';
import { GestureHint } from './GestureHint';
import { type MenuChoice, menuCells, PictureMenu } from './PictureMenu';
import { useNaming } from './useNaming';

type Mode = MenuChoice & { readonly view: ReactNode };

type ModesProps = {
  readonly modes: readonly Mode[];
  /** Said before the choices are named. */
  readonly question?: Line;
};

type MenuProps = ModesProps & { readonly onChoose: (id: string) => void };

function Menu({ modes, question, onChoose }: MenuProps): ReactElement {
  const stage = useStage();
  const { guides, area } = layOutGame(stage);
  const names = modes.map(({ name }) => name);
  const { named, restart } = useNaming(question ? [question, ...names] : names);
  const [first = area] = menuCells(modes.length, area, stage.unit);
  useIdle(TIMING.idleReminder, restart);
  return (
    <>
      <PictureMenu
        choices={modes}
        area={area}
        marked={modes.find(({ name }) => name === named)?.id}
        onChoose={onChoose}
      />
      <Companions box={guides} onTap={restart} />
      <GestureHint gesture={{ tap: first }} />
    </>
  );
}

/** A picture menu whose choices the guides name, then the chosen view. The back icon returns to the menu. */
export function Modes({ modes, question }: ModesProps): ReactElement {
  const { stopSpeaking, effect } = useDirector();
  const [chosen, setChosen] = useState<string>();
  const mode = modes.find(({ id }) => id === chosen);
  const show = (id?: string): void => {
    if (!id) stopSpeaking();
    effect('open');
    setChosen(id);
  };
  useInnerBack(mode ? () => show() : null);
  return (
    <SharedCompanions box={layOutGame(useStage()).guides}>
      {mode ? mode.view : <Menu modes={modes} question={question} onChoose={show} />}
    </SharedCompanions>
  );
}
