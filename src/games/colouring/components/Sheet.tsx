import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  atOrigin,
  type Box,
  boxAround,
  clamp,
  COLORS,
  contains,
  distance,
  type Finger,
  Following,
  placeAt,
  type Point,
  useButtonRole,
  useDragOffset,
  useTouchTarget,
} from '@/kit';
import { SkiaPainting } from '@/kit/skia';

import { type PictureId, SHEET } from '../pictures';
import { emptyRegions, type Page, regionFinder } from '../rules';
import { paintSheet } from '../sheet';
import { useStrings } from '../strings';

const DAB = 56;
const DAB_BOX = boxAround({ x: 0, y: 0 }, DAB);
/** A touch on the sheet's very edge, or just past it, is brought this far in. */
const MARGIN = 12;
/** A finger is scribbling once it has moved this far, which a resting palm does not. */
const SCRIBBLE_AFTER = 20;

type SheetProps = {
  readonly id: PictureId;
  readonly page: Page;
  readonly box: Box;
  readonly paint: string;
  /** Every region that one finger crosses comes with the same `stroke`. */
  readonly onFill: (region: string, stroke?: number) => void;
};

/** A dab of paint answers the finger at once. A tap fills its region as it lifts, and a scribble each one that it crosses. */
export function Sheet({ id, page, box, paint, onFill }: SheetProps): ReactElement {
  const t = useStrings();
  const [dabbing, setDabbing] = useState<number>();
  const offset = useDragOffset();
  /** The region that each scribbling finger is in. */
  const scribbles = useRef(new Map<number, string>());
  const regionAt = useMemo(() => regionFinder(id), [id]);
  const painting = useMemo(() => paintSheet(id, page.fills), [id, page.fills]);
  const within = ({ x, y }: Point): Point => ({ x: x - box.x, y: y - box.y });
  const onSheet = (points: number): number =>
    clamp((points * SHEET.width) / box.width, MARGIN, SHEET.width - MARGIN);

  const fillAt = (finger: Finger, at: Point): void => {
    const { x, y } = within(at);
    const region = regionAt({ x: onSheet(x), y: onSheet(y) });
    if (!region || region === scribbles.current.get(finger.id)) return;
    scribbles.current.set(finger.id, region);
    onFill(region, finger.id);
  };
  const showDab = (finger: Finger): void => {
    offset.moveTo(within(finger.at));
    setDabbing(finger.id);
  };
  const view = useTouchTarget({
    onDown: showDab,
    onEnter(finger) {
      showDab(finger);
      fillAt(finger, finger.at);
    },
    onMove(finger) {
      if (finger.id === dabbing) offset.moveTo(within(finger.at));
      if (!scribbles.current.has(finger.id)) {
        if (distance(finger.start, finger.at) < SCRIBBLE_AFTER) return;
        fillAt(finger, finger.start);
      }
      if (contains(box, finger.at)) fillAt(finger, finger.at);
    },
    onEnd(finger, ending) {
      setDabbing((shown) => (shown === finger.id ? undefined : shown));
      if (ending === 'tap' && !scribbles.current.has(finger.id)) fillAt(finger, finger.start);
      scribbles.current.delete(finger.id);
    },
  });
  const fillNext = (): void =>
    emptyRegions(id, page)
      .slice(0, 1)
      .forEach((region) => onFill(region));
  const button = useButtonRole(t('sheet'), fillNext);

  return (
    <View ref={view} testID={`sheet-${id}`} collapsable={false} style={placeAt(box)} {...button}>
      <SkiaPainting painting={painting} box={atOrigin(box)} />
      {dabbing !== undefined && (
        <Following offset={offset} box={DAB_BOX}>
          <View style={[styles.dab, { backgroundColor: paint }]} />
        </Following>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dab: { flex: 1, borderRadius: DAB / 2, borderWidth: 3, borderColor: COLORS.lip, opacity: 0.8 },
});
