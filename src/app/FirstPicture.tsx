import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { Garden } from '@/screens/garden/Garden';
import { isTimeUp } from '@/services/screen-time/screenTime';

import { keepEarlyTouch } from './earlyTouch';

export function FirstPicture(): ReactElement {
  if (isTimeUp()) return <View style={[styles.fill, styles.night]} />;
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponder={() => true}
      onResponderStart={({ nativeEvent }) => keepEarlyTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY })}
    >
      <Garden />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, night: { backgroundColor: COLORS.night } });
