import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Art,
  art,
  type Box,
  boxAround,
  centreOf,
  COLORS,
  Drawing,
  FAMILIES,
  type Hearable,
  placeAt,
  stroke,
} from '@/kit';

import { type Chart, CHARTS } from './chart';
import { askLines, tellLines } from './lines';

export type PartItem = Hearable & Chart['parts'][number] & { readonly chart: Chart };

/** An oval that just fits the box, in the box's own units. */
export function ringIn({ x, y, width, height }: Box, pen: number): Art {
  const [across, down] = [width / 2 - pen, height / 2 - pen];
  const half = (way: number): string => `a${across} ${down} 0 0 0 ${way * 2 * across} 0`;
  const path = `M${x + pen} ${y + height / 2}${half(1)}${half(-1)}`;
  return art(
    [x, y, width, height],
    stroke(path, COLORS.card, pen * 2),
    stroke(path, FAMILIES.purple.deep, pen),
  );
}

/** The part, ringed, with enough of Ela around it to be recognised. */
function CloseUp({
  chart,
  mark,
  box,
}: {
  readonly chart: Chart;
  readonly mark: Box;
  readonly box: Box;
}): ReactElement {
  const side = Math.max(mark.width, mark.height) * 0.9 + 50;
  const markup = chart.art.markup + ringIn(mark, side / 40).markup;
  return (
    <View style={[placeAt(box), styles.window, { borderRadius: box.width / 4 }]}>
      <Drawing art={{ box: boxAround(centreOf(mark), side), markup }} />
    </View>
  );
}

export const PARTS: readonly PartItem[] = CHARTS.flatMap((chart) =>
  chart.parts.map(({ id, marks }) => ({
    id,
    marks,
    chart,
    label: tellLines[id],
    tell: [tellLines[id]],
    ask: [askLines[id]],
    draw: (box: Box) => <CloseUp chart={chart} mark={marks[0]} box={box} />,
  })),
);

export function partsOn(chart: Chart): PartItem[] {
  return PARTS.filter((part) => part.chart === chart);
}

const styles = StyleSheet.create({ window: { overflow: 'hidden', backgroundColor: FAMILIES.blue.tint } });
