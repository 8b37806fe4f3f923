import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import {
  APPEAR,
  centreOf,
  distance,
  Drawing,
  type Ending,
  type Finger,
  Following,
  inset,
  Moving,
  placeAt,
  type Point,
  Tile,
  useButtonRole,
  useDragOffset,
  useLater,
  useThrottle,
  useTouchTarget,
} from '@/kit';

import { TOOLS } from '../art/tools';
import { CAR_BOX } from '../cars';
import type { WashLayout } from '../layout';
import { dab, isStepDone, nearestLeft, rub } from '../rules';
import { useStrings } from '../strings';
import type { Washing } from '../useWash';

/** A finger is rubbing once it has moved this far, which a resting palm does not. */
const RUB_AFTER = 12;
const DAB_MS = 600;
const HELD_SCALE = 1.25;

type ToolProps = Washing & { readonly layout: WashLayout };

/** The tool goes to whichever finger last moved, whether that began on the tool, on the car or beside it. */
export function Tool({ wash, work, layout: { car, tool } }: ToolProps): ReactElement {
  const t = useStrings();
  const offset = useDragOffset();
  const [atWork, setAtWork] = useState(false);
  const holder = useRef<number>(undefined);
  const rubbedTo = useRef(new Map<number, Point>());
  const later = useLater();
  const throttle = useThrottle();
  const scale = car.width / CAR_BOX.width;
  const onCar = ({ x, y }: Point): Point => ({ x: (x - car.x) / scale, y: (y - car.y) / scale });
  const home = centreOf(tool);
  const fromHome = ({ x, y }: Point): Point => ({ x: x - home.x, y: y - home.y });

  const take = ({ id, at }: Finger): void => {
    later.cancel();
    if (holder.current === undefined) setAtWork(true);
    holder.current = id;
    offset.moveTo(fromHome(at));
  };
  const putBack = (): void => {
    holder.current = undefined;
    setAtWork(false);
    offset.glideTo({ x: 0, y: 0 });
  };
  const dabNear = (at: Point): void => {
    if (isStepDone(wash)) return;
    const patch = nearestLeft(wash, onCar(at));
    setAtWork(true);
    throttle(() => offset.glideTo(fromHome({ x: car.x + patch.x * scale, y: car.y + patch.y * scale })));
    later.after(DAB_MS, putBack);
    work((now) => dab(now, patch));
  };
  const rubTo = (finger: Finger, from: Point): void => {
    rubbedTo.current.set(finger.id, finger.at);
    take(finger);
    work((now) => rub(now, onCar(from), onCar(finger.at)));
  };
  const handlers = {
    // A tool that is at work stays there: jumping to each of many quick taps, it would flicker.
    onDown: (finger: Finger) => atWork || take(finger),
    onMove(finger: Finger): void {
      const from = rubbedTo.current.get(finger.id);
      if (from || distance(finger.start, finger.at) >= RUB_AFTER) rubTo(finger, from ?? finger.start);
    },
    onEnd({ id, at }: Finger, ending: Ending): void {
      rubbedTo.current.delete(id);
      if (holder.current === id) putBack();
      if (ending === 'tap') dabNear(at);
    },
  };
  const carView = useTouchTarget({
    ...handlers,
    ignoresSwipes: true,
    onEnter: (finger) => rubTo(finger, finger.at),
  });
  const toolView = useTouchTarget(handlers);
  const carButton = useButtonRole(t('car'), () => dabNear(home));
  const toolButton = useButtonRole(t(wash.step), () => dabNear(home));

  return (
    <>
      <View
        ref={carView}
        testID={`car-${wash.car.id}`}
        collapsable={false}
        style={placeAt(car)}
        {...carButton}
      />
      <View
        ref={toolView}
        testID={`tool-${wash.step}`}
        collapsable={false}
        style={placeAt(tool)}
        {...toolButton}
      >
        <Tile size={tool} family="blue" pressed={atWork} />
      </View>
      <Following
        offset={offset}
        box={inset(tool, tool.width * 0.14)}
        scale={atWork ? HELD_SCALE : 1}
        testID="held-tool"
      >
        <Moving key={wash.step} move={wash.step === 'soap' ? undefined : APPEAR}>
          <Drawing art={TOOLS[wash.step]} />
        </Moving>
      </Following>
    </>
  );
}
