import { type ReactElement, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Drawing } from '@/components/Drawing';
import { COLORS } from '@/constants/colors';
import { TIMING } from '@/constants/timing';
import { type Art, art, dot, group, mirrored, oval, shape, softShape, stroke } from '@/utils/art';

import { Moving } from '../motion/Moving';
import { useStage } from '../screen/stage';
import { useIdle } from '../screen/useIdle';
import { useLater } from '../screen/useLater';
import { hints } from '../stores/hints';
import { touches } from '../touch/touches';
import { type Gesture, GESTURE_MS, gestureMove, pathOf } from './gestureMove';

const FIRST_VISIT_MS = 1200;
const PAW_SIDE = 104;
/** Where the paw touches, as a share of its box. The rest of it lies below and right, so it hides little. */
const TOUCH_POINT = 0.26;

function drawPaw(): Art {
  const outline = 'M-15 66V42C-31 34-31 9-18 6C-16-6-4-7 0-2C4-7 16-6 18 6C31 9 31 34 15 42V66Q0 76-15 66Z';
  return art(
    [-26, -26, 100, 100],
    dot(0, 0, 23, COLORS.card, 0.55),
    dot(0, 0, 14, COLORS.card, 0.7),
    group(
      'rotate(-35)',
      softShape(outline, '#B9783F', 5),
      shape(outline, '#FFF3DF'),
      shape('M-15 50Q0 58 15 50V66Q0 76-15 66Z', '#D8975A'),
      mirrored(oval(7, 7, 4.6, 5.6, '#F2A0A8'), oval(17.5, 18, 4.2, 5.2, '#F2A0A8')),
      softShape('M0 19C6 19 12 29 10 33Q0 36-10 33C-12 29-6 19 0 19Z', '#F2A0A8', 3),
      stroke('M-3 24q2-2 4-2', COLORS.card, 2, 0.6),
    ),
  );
}

function Paw({ gesture, onDone }: { readonly gesture: Gesture; readonly onDone: () => void }): ReactElement {
  const side = PAW_SIDE * Math.sqrt(useStage().unit);
  const later = useLater();
  useEffect(() => {
    later.after(GESTURE_MS, onDone);
    return touches.watch(({ phase }) => phase === 'down' && onDone());
  }, [later, onDone]);
  const path = pathOf(gesture);
  const tip = side * TOUCH_POINT;
  return (
    <Moving
      testID={`paw-${Object.keys(gesture)[0]}`}
      box={{ x: path[0].x - tip, y: path[0].y - tip, width: side, height: side }}
      pivot={{ x: tip, y: tip }}
      move={gestureMove(path)}
      style={{ zIndex: 20, pointerEvents: 'none' }}
    >
      <Drawing art={drawPaw()} />
    </Moving>
  );
}

type GestureHintProps = {
  /** What would be right just now, in screen points, or nothing while no touch is wanted. */
  readonly gesture: Gesture | undefined | false;
  /** For a game that needs a drag or a rub: under this name, the gesture is also shown on the very first visit. */
  readonly firstVisit?: string;
};

/** The paw as an element, for a game that draws it inside a moving piece. The gesture is then in that piece's points. */
export function useGestureHint({ gesture, firstVisit }: GestureHintProps): ReactElement | null {
  const [showing, setShowing] = useState(false);
  const [untaught, setUntaught] = useState(false);
  const hide = useLatestCallback(() => setShowing(false));
  useEffect(() => {
    if (firstVisit)
      void hints.load().then(() => setUntaught(!hints.use.getState().shown.includes(firstVisit)));
  }, [firstVisit]);
  useIdle(untaught ? FIRST_VISIT_MS : TIMING.idleReminder, () => {
    if (!gesture) return;
    setShowing(true);
    if (!untaught || !firstVisit) return;
    setUntaught(false);
    hints.save(({ shown }) => ({ shown: [...shown, firstVisit] }));
  });
  return showing && gesture ? <Paw gesture={gesture} onDone={hide} /> : null;
}

/** Bobi's paw shows the gesture once to an idle child, as the guides repeat their words. Any touch sends it away. */
export function GestureHint(props: GestureHintProps): ReactElement | null {
  return useGestureHint(props);
}
