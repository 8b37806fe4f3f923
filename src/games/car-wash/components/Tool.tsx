import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import {
  APPEAR,
  centreOf,
  distance,
  Drawing,
  type Finger,
  inset,
  Moving,
  placeAt,
  type Point,
  Tile,
  TIMING,
  type Ending,
  useButtonRole,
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
/** A stroke that ends this near where it began also counts as a tap. */
const TAP_SLIDE = 44;
const DAB_MS = 600;

type Hold = { readonly at: Point; readonly finger?: number };

/** The tool goes to whichever finger last moved, whether that began on the tool or on the car. */
export function Tool({
  wash,
  work,
  layout: { car, tool },
}: Washing & { readonly layout: WashLayout }): ReactElement {
  const t = useStrings();
  const [hold, setHold] = useState<Hold>();
  const rubbedTo = useRef(new Map<number, Point>());
  const later = useLater();
  const paced = useThrottle();
  const scale = car.width / CAR_BOX.width;
  const onCar = ({ x, y }: Point): Point => ({ x: (x - car.x) / scale, y: (y - car.y) / scale });
  const home = centreOf(tool);

  const take = ({ id, at }: Finger): void => {
    later.cancel();
    setHold({ at, finger: id });
  };
  const dabNear = (at: Point): void => {
    if (isStepDone(wash)) return;
    const patch = nearestLeft(wash, onCar(at));
    paced(() => setHold({ at: { x: car.x + patch.x * scale, y: car.y + patch.y * scale } }));
    later.after(DAB_MS, () => setHold(undefined));
    work((now) => dab(now, patch));
  };
  const handlers = {
    // A tool that is at work stays there: jumping to each of many quick taps, it would flicker.
    onDown: (finger: Finger) => hold === undefined && take(finger),
    onMove(finger: Finger): void {
      const from = rubbedTo.current.get(finger.id);
      if (!from && distance(finger.start, finger.at) < RUB_AFTER) return;
      rubbedTo.current.set(finger.id, finger.at);
      take(finger);
      work((now) => rub(now, onCar(from ?? finger.start), onCar(finger.at)));
    },
    onEnd({ id, start, at }: Finger, ending: Ending): void {
      rubbedTo.current.delete(id);
      setHold((held) => (held?.finger === id ? undefined : held));
      if (ending === 'tap' && distance(start, at) <= TAP_SLIDE) dabNear(at);
    },
  };
  const carView = useTouchTarget(handlers);
  const toolView = useTouchTarget(handlers);
  const carButton = useButtonRole(t('car'), () => dabNear(home));
  const toolButton = useButtonRole(t(wash.step), () => dabNear(home));
  const to = hold ? { x: hold.at.x - home.x, y: hold.at.y - home.y, scale: 1.25 } : {};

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
        <Tile size={tool} family="blue" pressed={hold !== undefined} />
      </View>
      <Moving box={inset(tool, tool.width * 0.14)} to={to} ms={hold?.finger === undefined ? TIMING.ease : 0}>
        <Moving key={wash.step} move={APPEAR}>
          <Drawing art={TOOLS[wash.step]} />
        </Moving>
      </Moving>
    </>
  );
}
