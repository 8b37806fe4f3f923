import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlainView } from '@/components/PlainView';
import { type Box, distance, placeAt, type Point } from '@/utils/geometry';

import type { Label } from '../i18n/strings';
import { useDragOffset } from './dragOffset';
import { Following } from './Following';
import type { Ending } from './target';
import { useButtonRole } from './useButtonRole';
import { usePressed } from './usePressed';
import { useTouchTarget } from './useTouchTarget';

/** A finger that has moved this far is carrying the piece. */
const CARRY_AFTER = 10;
const HELD_SCALE = 1.12;
const HOME = { x: 0, y: 0 };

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
  readonly onTop?: boolean;
  /** Called once, as a finger begins to carry the piece. */
  readonly onPickUp?: () => void;
  /** The finger's place on the screen, at each move while it carries the piece. Set no state in it. */
  readonly onCarry?: (at: Point) => void;
  /** Return true to keep the drop; otherwise the piece glides home. A short slide that is not kept is a tap. */
  readonly onDrop: (at: Point, ending: Ending) => boolean;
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
    onTop,
    onDown,
    onPickUp,
    onCarry,
    onDrop,
    base,
    children,
  } = props;
  const { pressed: held, land, lift } = usePressed();
  const carrier = useRef<number | null>(null);
  const offset = useDragOffset();
  // A kept piece goes home only once its owner has drawn the drop, or it would be seen to jump back first.
  const [keptDrops, setKeptDrops] = useState(0);
  useEffect(() => {
    if (keptDrops > 0) offset.moveTo(HOME);
  }, [keptDrops, offset]);

  const view = useTouchTarget({
    enabled,
    onTop,
    onDown() {
      land();
      onDown?.();
    },
    onMove({ id, start, at }) {
      if (carrier.current === null && distance(start, at) > CARRY_AFTER) {
        carrier.current = id;
        onPickUp?.();
      }
      if (carrier.current !== id) return;
      offset.moveTo({ x: at.x - start.x, y: at.y - start.y });
      onCarry?.(at);
    },
    onEnd({ id, at }, ending) {
      lift();
      const wasCarrying = carrier.current === id;
      const kept = wasCarrying && ending !== 'cancel' && onDrop(at, ending);
      if (wasCarrying) {
        carrier.current = null;
        if (kept) setKeptDrops((count) => count + 1);
        else offset.glideTo(HOME);
      }
      if (ending === 'tap' && !kept) onTap();
    },
  });
  const button = useButtonRole(label, () => enabled && onTap(), selected);

  return (
    <PlainView
      ref={view}
      testID={testID}
      collapsable={false}
      style={[placeAt(box), held && styles.raised]}
      {...button}
    >
      {base?.(held)}
      <Following offset={offset} scale={held ? HELD_SCALE : 1}>
        {children}
      </Following>
    </PlainView>
  );
}

const styles = StyleSheet.create({ raised: { zIndex: 10 } });
