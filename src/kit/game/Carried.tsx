import { type ReactElement, type ReactNode, useState } from 'react';

import { Picture, type PictureSource } from '@/components/Picture';
import { atOrigin, type Box, boxAround, centreOf, inset, type Point } from '@/utils/geometry';

import type { Label } from '../i18n/strings';
import { Flight } from '../motion/Flight';
import { type Move, WOBBLE } from '../motion/moves';
import { useMove } from '../motion/useMove';
import { Draggable } from '../touch/Draggable';
import { placeDroppedOn } from '../touch/nearest';
import { Moving } from '../motion/Moving';

type CarriedProps = {
  /** Where it waits. */
  readonly box: Box;
  readonly picture: PictureSource;
  readonly label: Label;
  readonly testID: string;
  readonly selected?: boolean;
  /** A tile for it to wait on. */
  readonly base?: (held: boolean) => ReactNode;
  /** Where it may be dropped. */
  readonly places: readonly Box[];
  /** Once given, it flies there from wherever it was, and takes no more touches. */
  readonly seat?: Box;
  /** Gives the move that the piece answers with, if any. */
  readonly onTap: () => Move | undefined;
  readonly onPickUp?: () => void;
  /** Whether that place takes it. One that is refused wobbles on its way back. */
  readonly onDrop: (place: number) => boolean;
};

/** A piece to be taken to its place, by a drag or by whatever the game makes of a tap. */
export function Carried(props: CarriedProps): ReactElement {
  const { picture, places, seat, onTap, onDrop, ...target } = props;
  const { box, base } = target;
  const [droppedAt, setDroppedAt] = useState<Point>();
  const [move, play] = useMove();
  const shown = inset(atOrigin(box), box.width * (base ? 0.15 : 0.04));

  if (seat) {
    return (
      <Flight from={boxAround(droppedAt ?? centreOf(box), shown.width)} to={seat}>
        <Picture source={picture} />
      </Flight>
    );
  }

  const tap = (): void => {
    const reply = onTap();
    if (reply) play(reply);
  };
  const drop = (at: Point): boolean => {
    // Its own box competes, so that a tap that slides is not taken for a drop on a place nearby.
    const place = placeDroppedOn(at, [box, ...places]) - 1;
    if (place < 0) return false;
    const taken = onDrop(place);
    if (taken) setDroppedAt(at);
    else play(WOBBLE);
    return taken;
  };
  return (
    <Draggable {...target} onTap={tap} onDrop={drop}>
      <Moving move={move}>
        <Picture source={picture} box={shown} />
      </Moving>
    </Draggable>
  );
}
