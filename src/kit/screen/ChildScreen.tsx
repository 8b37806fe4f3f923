import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';

import { useDirector } from '../sound/useDirector';
import type { Line } from '../voice/line';
import { BackCorner, SoundCorner } from './corners';
import { useSystemBack } from './useSystemBack';

type ChildScreenProps = {
  /** The root's handle is `screen-<name>`. */
  readonly name: string;
  /** Said once, as the screen first appears. Follow it with `speakNext`. */
  readonly announce?: Line;
  /** Shows the back icon, and takes Android's Back. */
  readonly onBack?: () => void;
  readonly soundSwitch?: boolean;
  readonly ground?: string;
  readonly children: ReactNode;
};

/** The frame of every screen that a child sees: play runs edge to edge under the floating corner buttons. */
export function ChildScreen(props: ChildScreenProps): ReactElement {
  const { name, onBack, soundSwitch = true, ground = COLORS.ground, children } = props;
  const [announce] = useState(props.announce);
  const { speak } = useDirector();
  useSystemBack(onBack);
  // A layout effect, so that the name comes before anything that the children say as they mount.
  useLayoutEffect(() => {
    if (announce) speak(announce);
  }, [announce, speak]);

  return (
    <View testID={`screen-${name}`} style={[styles.screen, { backgroundColor: ground }]}>
      <View style={styles.screen}>{children}</View>
      {onBack && <BackCorner onBack={onBack} />}
      {soundSwitch && <SoundCorner />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', zIndex: 0, userSelect: 'none' },
});
