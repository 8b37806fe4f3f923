import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { PlainView } from '@/components/PlainView';
import { type Box, placeAt } from '@/utils/geometry';

import type { Label } from '../i18n/strings';
import type { Ending, Finger, TargetRules } from './target';
import { useButtonRole } from './useButtonRole';
import { usePressed } from './usePressed';
import { useTouchTarget } from './useTouchTarget';

export type TappableProps = TargetRules & {
  /** The touch area, in its parent's points. */
  readonly box: Box;
  /** For stacking it among its siblings. */
  readonly style?: Pick<ViewStyle, 'zIndex'>;
  readonly label: Label;
  readonly testID?: string;
  readonly selected?: boolean;
  readonly enabled?: boolean;
  /** Acts as the finger lands. */
  readonly onDown?: () => void;
  /** Acts as a stroke that began elsewhere slides onto it. */
  readonly onEnter?: (finger: Finger) => void;
  /** Acts as the finger lifts. */
  readonly onTap?: () => void;
  /** For a control that also answers strokes or flicks. */
  readonly onMove?: (finger: Finger) => void;
  readonly onEnd?: (finger: Finger, ending: Ending) => void;
  /** Plain children shrink a little under the finger; a function draws its own pressed look. */
  readonly children?: ReactNode | ((pressed: boolean) => ReactNode);
};

export function Tappable(props: TappableProps): ReactElement {
  const {
    box,
    style,
    label,
    testID,
    selected,
    enabled = true,
    onDown,
    onEnter,
    onTap,
    onEnd,
    children,
    ...rest
  } = props;
  const { pressed, land, lift } = usePressed();
  const view = useTouchTarget({
    ...rest,
    enabled,
    onEnter:
      onEnter &&
      ((finger) => {
        land();
        onEnter(finger);
      }),
    onDown() {
      land();
      onDown?.();
    },
    onEnd(finger, ending) {
      lift();
      onEnd?.(finger, ending);
      if (ending === 'tap') onTap?.();
    },
  });
  const press = (): void => {
    if (!enabled) return;
    onDown?.();
    onTap?.();
  };
  const button = useButtonRole(label, press, selected);

  return (
    <PlainView ref={view} testID={testID} collapsable={false} style={[placeAt(box), style]} {...button}>
      {typeof children === 'function' ? (
        children(pressed)
      ) : (
        <PlainView style={[StyleSheet.absoluteFill, pressed && styles.pressed]}>{children}</PlainView>
      )}
    </PlainView>
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.94 }] } });
