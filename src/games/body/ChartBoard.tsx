import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Box,
  COLORS,
  Drawing,
  FAMILIES,
  type Finger,
  LineArt,
  lipShadow,
  type Move,
  Moving,
  placeAt,
  RADIUS,
  useButtonRole,
  useMove,
  usePose,
  useStage,
  useThrottledValue,
  useTouchTarget,
  WOBBLE,
} from '@/kit';

import { type Chart, frameOf, onChart, onScreen, partFinder } from './chart';
import { type PartItem, PARTS, partsOn, ringIn } from './parts';

const RING_MS = 1500;
// A ring that only turned would seem to stand still.
const RING_WOBBLE: Move = { ...WOBBLE, frames: [{}, { x: -8 }, { x: 7 }, { x: -4 }, {}] };

type PartButtonProps = {
  readonly part: PartItem;
  readonly box: Box;
  readonly testID: string;
  readonly onPress: () => void;
};

/** For a screen reader; fingers go through the picture. */
function PartButton({ part, box, testID, onPress }: PartButtonProps): ReactElement {
  return <View testID={testID} style={placeAt(box)} {...useButtonRole(part.label, onPress)} />;
}

type ChartBoardProps = {
  readonly chart: Chart;
  readonly area: Box;
  /** A part's handle is `<handle>-<id>`, and the second of a pair's is `other-<id>`. */
  readonly handle: string;
  readonly onTap: (part: PartItem) => Move | undefined;
};

/** A picture of Ela, on which a ring shows the part that was touched. */
export function ChartBoard({ chart, area, handle, onTap }: ChartBoardProps): ReactElement {
  const { unit } = useStage();
  const [pressed, setPressed] = useState<PartItem>();
  const [answered, ring] = usePose<PartItem>();
  const [move, play] = useMove();
  const ringed = useThrottledValue(pressed ?? answered);
  const partAt = useMemo(() => partFinder(chart), [chart]);

  const partUnder = ({ start }: Finger): PartItem | undefined => {
    const id = partAt(onChart(start, chart, area));
    return PARTS.find((part) => part.id === id);
  };
  const tap = (part: PartItem): void => {
    const reply = onTap(part);
    if (!reply) return;
    ring(part, RING_MS);
    play(reply === WOBBLE ? RING_WOBBLE : reply);
  };
  const card = useTouchTarget({
    onDown: (finger) => setPressed(partUnder(finger)),
    onEnd(finger, ending) {
      setPressed(undefined);
      const part = partUnder(finger);
      if (part && ending === 'tap') tap(part);
    },
  });

  return (
    <>
      <View
        ref={card}
        testID="body-chart"
        collapsable={false}
        style={[placeAt(frameOf(chart, area)), styles.card]}
      >
        <Drawing art={chart.art} />
      </View>
      {partsOn(chart).flatMap((part) =>
        part.marks.map((mark, side) => {
          const testID = `${side === 0 ? handle : 'other'}-${part.id}`;
          const box = onScreen(mark, chart, area);
          return <PartButton key={testID} part={part} box={box} testID={testID} onPress={() => tap(part)} />;
        }),
      )}
      {ringed?.chart === chart &&
        ringed.marks.map((mark, side) => {
          const box = onScreen(mark, chart, area);
          return (
            <Moving key={side} box={box} move={move}>
              <LineArt art={ringIn(box, 3.5 * unit)} />
            </Moving>
          );
        })}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
    backgroundColor: FAMILIES.purple.tint,
    boxShadow: lipShadow(5, COLORS.lip),
  },
});
