import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Box,
  COLORS,
  Drawing,
  FADE_IN,
  fitInside,
  type Move,
  Moving,
  ReactingTappable,
  placeAt,
  RADIUS,
  useThrottledValue,
  usePose,
  useStage,
  WOBBLE,
} from '@/kit';

import { type Chart, onScreen } from './chart';
import { type PartItem, partsOn, ringIn } from './parts';

type ChartBoardProps = {
  readonly chart: Chart;
  readonly area: Box;
  /** A part's handle is `<handle>-<id>`, and the second of a pair's is `other-<id>`. */
  readonly handle: string;
  readonly onTap: (part: PartItem) => Move | undefined;
};

const RING_MS = 1500;
// A ring that only turned would seem to stand still.
const RING_WOBBLE: Move = { ...WOBBLE, frames: [{}, { x: -8 }, { x: 7 }, { x: -4 }, {}] };

/** A picture of Ela, on which a ring shows the part that was touched. */
export function ChartBoard({ chart, area, handle, onTap }: ChartBoardProps): ReactElement {
  const { unit } = useStage();
  const [touched, ring] = usePose<string>();
  const ringed = useThrottledValue(touched);
  const tap = (part: PartItem): Move | undefined => {
    const reply = onTap(part);
    if (reply) ring(part.id, RING_MS);
    return reply === WOBBLE ? RING_WOBBLE : reply;
  };
  return (
    <Moving move={FADE_IN}>
      <View style={[placeAt(fitInside(chart.art.box, area)), styles.card]}>
        <Drawing art={chart.art} />
      </View>
      {partsOn(chart).flatMap((part) =>
        part.spots.map((spot, side) => {
          const reach = onScreen(spot.reach, chart, area);
          const mark = onScreen(spot.mark, chart, area);
          const within = { ...mark, x: mark.x - reach.x, y: mark.y - reach.y };
          const testID = `${side === 0 ? handle : 'other'}-${part.id}`;
          return (
            <ReactingTappable
              key={testID}
              box={reach}
              label={part.label}
              testID={testID}
              onTap={() => tap(part)}
            >
              {(pressed) =>
                (pressed || ringed === part.id) && <Drawing art={ringIn(within, 3.5 * unit)} box={within} />
              }
            </ReactingTappable>
          );
        }),
      )}
    </Moving>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.panel,
    backgroundColor: COLORS.card,
    boxShadow: `0 5px 0 ${COLORS.lip}`,
  },
});
