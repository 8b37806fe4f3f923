import { type ReactElement, type ReactNode, useState } from 'react';

import { Companions } from '../guides/Companions';
import { useStage } from '../screen/stage';
import { useDirector } from '../sound/useDirector';
import { useInnerBack } from './game';
import { layOutGame } from './gameLayout';
import { type MenuChoice, PictureMenu } from './PictureMenu';

type Mode = MenuChoice<string> & { readonly view: ReactNode };

/** A picture menu with the guides beside it, then the chosen view. The back icon returns to the menu. */
export function Modes({ modes }: { readonly modes: readonly Mode[] }): ReactElement {
  const { guides, area } = layOutGame(useStage());
  const { stopSpeaking, effect } = useDirector();
  const [chosen, setChosen] = useState<string>();
  const mode = modes.find(({ name }) => name === chosen);
  const show = (name?: string): void => {
    stopSpeaking();
    effect('open');
    setChosen(name);
  };
  useInnerBack(mode ? () => show() : null);

  if (mode) return <>{mode.view}</>;
  return (
    <>
      <PictureMenu choices={modes} area={area} onChoose={show} />
      <Companions box={guides} />
    </>
  );
}
