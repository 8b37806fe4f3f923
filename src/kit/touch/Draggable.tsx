import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIMING } from '@/constants/timing';
import { type Box, distance, placeAt, type Point } from '@/utils/geometry';

import type { Label } from '../i18n/strings';
import { Moving, type MovingProps } from '../motion/Moving';
import { useButtonRole } from './useButtonRole';
import { usePressed } from './usePressed';
import { useTouchTarget } from './useTouchTarget';

/** A finger that has moved this far is carrying the piece. */
const CARRY_AFTER = 10;

type DraggableProps = {
  /** Where the piece rests, which is also its touch area. */
  readonly box: Box;
  readonly label: Label;
  readonly testID?: string;
  readonly selected?: boolean;
  readonly enabled?: boolean;
  /** Required, because most two-year-olds cannot drag: a tap must do the same job. */
  readonly onTap: () => void;
  readonly onDown?: () => void;
  /** The finger's place on the screen, as it carries the piece. */
  readonly onCarry?: (at: Point) => void;
  /** Return true to keep the drop; otherwise the piece glides home. A short slide that is not kept is a tap. */
  readonly onDrop: (at: Point) => boolean;
  /** Stays behind while the piece is carried, such as the tile it sat on. */
  readonly base?: (held: boolean) => ReactNode;
  readonly children: ReactNode;
};

export function Draggable(props: DraggableProps): ReactElement {
  const {
    box,
    label,
    testID,
    selected,
    enabled = true,
    onTap,
    onDown,
    onCarry,
    onDrop,
    base,
    children,
  } = props;
  const { pressed: held, land, lift } = usePressed();
  const carrier = useRef<number | null>(null);
  const [place, setPlace] = useState<Pick<MovingProps, 'to' | 'ms'>>();

  const view = useTouchTarget({
    enabled,
    onDown() {
      land();
      onDown?.();
    },
    onMove({ id, start, at }) {
      if (distance(start, at) > CARRY_AFTER) carrier.current ??= id;
      if (carrier.current !== id) return;
      setPlace({ to: { x: at.x - start.x, y: at.y - start.y }, ms: 0 });
      onCarry?.(at);
    },
    onEnd({ id, at }, ending) {
      lift();
      const wasCarrying = carrier.current === id;
      const kept = wasCarrying && ending !== 'cancel' && onDrop(at);
      if (wasCarrying) {
        carrier.current = null;
        setPlace({ to: {}, ms: kept ? 0 : TIMING.ease });
      }
      if (ending === 'tap' && !kept) onTap();
    },
  });
  const button = useButtonRole(label, () => enabled && onTap(), selected);

  return (
    <View
      ref={view}
      testID={testID}
      collapsable={false}
      style={[placeAt(box), held && styles.raised]}
      {...button}
    >
      {base?.(held)}
      <Moving {...place}>
        <View style={[styles.piece, held && styles.held]}>{children}</View>
      </Moving>
    </View>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 10 },
  piece: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  held: { transform: [{ scale: 1.12 }] },
});
