import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';

import type { Line } from '../voice/line';
import { BackCorner, SoundCorner } from './corners';
import { SpeakerNow, useAnnouncement } from './useAnnouncement';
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

/** Apart from the frame, which then does not render as it is covered. */
function SystemBack({ onBack }: { readonly onBack: () => void }): null {
  useSystemBack(onBack);
  return null;
}

/** The frame of every screen that a child sees: play runs edge to edge under the floating corner buttons. */
export function ChildScreen(props: ChildScreenProps): ReactElement {
  const { name, onBack, soundSwitch = true, ground = COLORS.ground, children } = props;
  const speakerNow = useAnnouncement(props.announce);
  return (
    <View testID={`screen-${name}`} style={[styles.screen, { backgroundColor: ground }]}>
      <View style={styles.screen}>
        <SpeakerNow value={speakerNow}>{children}</SpeakerNow>
      </View>
      {onBack && <BackCorner onBack={onBack} />}
      {onBack && <SystemBack onBack={onBack} />}
      {soundSwitch && <SoundCorner />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', zIndex: 0, userSelect: 'none' },
});
