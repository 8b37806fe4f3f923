import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ECHO_GAP_MS, ECHO_RADIUS } from '@/kit/touch/echoGuard';
import { touches } from '@/kit/touch/touches';
import { boxAround, placeAt } from '@/utils/geometry';

/** Briefly covers the spot last touched, so that the rest of the tap which opened a page changes no setting on it. */
export function EchoShield(): ReactElement | null {
  const [spot, setSpot] = useState(touches.lastTouched);
  useEffect(() => {
    const timer = setTimeout(() => setSpot(null), ECHO_GAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    spot && (
      <View testID="echo-shield" collapsable={false} style={placeAt(boxAround(spot, 2 * ECHO_RADIUS))} />
    )
  );
}
