import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { Picture, type PictureSource } from '@/components/Picture';
import { COLORS, FAMILIES } from '@/constants/colors';
import { art, circlePath, dot, stroke } from '@/utils/art';
import type { Box } from '@/utils/geometry';

export type MenuPictures = Readonly<Record<'listen' | 'find', (box: Box) => ReactElement>>;

/** On the left, since that is the way that the animals face. */
const SOUND_WAVES = art(
  [0, 0, 100, 100],
  stroke('M26 37q-6 8 0 16M18 30q-11 15 0 30M10 23q-15 22 0 44', FAMILIES.purple.deep, 4),
);

const LENS = art(
  [0, 0, 100, 100],
  stroke('M71 83l17 11', '#A9744B', 9),
  dot(46, 66, 29, COLORS.card, 0.85),
  stroke(circlePath(46, 66, 29), FAMILIES.green.deep, 5),
);

/** A square of the box, in hundredths of its width. */
function part(box: Box, x: number, y: number, side: number): Box {
  const unit = box.width / 100;
  return { x: box.x + x * unit, y: box.y + y * unit, width: side * unit, height: side * unit };
}

function drawListening(heard: PictureSource, box: Box): ReactElement {
  return (
    <>
      <Picture source={heard} box={part(box, 30, 15, 70)} />
      <Drawing art={SOUND_WAVES} box={part(box, 0, 0, 100)} />
    </>
  );
}

/** From three things of the game: the first is heard, and the second is found between the other two. */
export function picturesOfThings(
  first: PictureSource,
  found: PictureSource,
  third: PictureSource,
): MenuPictures {
  return {
    listen: (box) => drawListening(first, box),
    find: (box) => (
      <>
        <Picture source={first} box={part(box, 2, 0, 36)} />
        <Picture source={third} box={part(box, 62, 2, 36)} />
        <Drawing art={LENS} box={part(box, 0, 0, 100)} />
        <Picture source={found} box={part(box, 26, 46, 40)} />
      </>
    ),
  };
}

/** For a game that draws its own find picture. */
export function picturesOfScenes(heard: PictureSource, finding: PictureSource): MenuPictures {
  return {
    listen: (box) => drawListening(heard, box),
    find: (box) => <Picture source={finding} box={box} />,
  };
}
