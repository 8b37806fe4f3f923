import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  atOrigin,
  type Box,
  boxAround,
  clamp,
  COLORS,
  type Finger,
  placeAt,
  type Point,
  useButtonRole,
  useTouchTarget,
} from '@/kit';
import { SkiaPainting } from '@/kit/skia';

import { type PictureId, SHEET } from '../pictures';
import { emptyRegions, type Page, regionFinder } from '../rules';
import { paintSheet } from '../sheet';
import { useStrings } from '../strings';

const DAB = 56;
/** A touch on the sheet's very edge, or just past it, is brought this far in. */
const MARGIN = 12;

type SheetProps = {
  readonly id: PictureId;
  readonly page: Page;
  readonly box: Box;
  readonly paint: string;
  readonly onFill: (region: string) => void;
};

/** A dab of paint answers the finger at once. The region fills as it lifts, so a resting palm colours nothing. */
export function Sheet({ id, page, box, paint, onFill }: SheetProps): ReactElement {
  const t = useStrings();
  const [dab, setDab] = useState<Finger>();
  const regionAt = useMemo(() => regionFinder(id), [id]);
  const painting = useMemo(() => paintSheet(id, page.fills), [id, page.fills]);
  const within = ({ x, y }: Point): Point => ({ x: x - box.x, y: y - box.y });
  const onSheet = (points: number): number =>
    clamp((points * SHEET.width) / box.width, MARGIN, SHEET.width - MARGIN);

  const view = useTouchTarget({
    onDown: setDab,
    onEnd(finger, ending) {
      setDab((shown) => (shown?.id === finger.id ? undefined : shown));
      const { x, y } = within(finger.start);
      const region = regionAt({ x: onSheet(x), y: onSheet(y) });
      if (region && ending === 'tap') onFill(region);
    },
  });
  const button = useButtonRole(t('sheet'), () => emptyRegions(id, page).slice(0, 1).forEach(onFill));

  return (
    <View ref={view} testID={`sheet-${id}`} collapsable={false} style={placeAt(box)} {...button}>
      <SkiaPainting painting={painting} box={atOrigin(box)} />
      {dab && (
        <View style={[placeAt(boxAround(within(dab.start), DAB)), styles.dab, { backgroundColor: paint }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dab: {
    borderRadius: DAB / 2,
    borderWidth: 3,
    borderColor: COLORS.lip,
    opacity: 0.8,
    pointerEvents: 'none',
  },
});
