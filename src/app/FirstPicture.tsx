import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Garden } from '@/screens/garden/Garden';

import { keepEarlyTouch } from './earlyTouch';

export function FirstPicture(): ReactElement {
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
