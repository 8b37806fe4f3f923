import { useCallback, useState } from 'react';

import { useLater } from '../screen/useLater';

/** `strike(pose, ms)` holds a pose for that long, in place of any other, and then goes back to `undefined`. */
export function usePose<Pose>(): readonly [Pose | undefined, (pose: Pose, ms: number) => void] {
  const [pose, setPose] = useState<Pose>();
  const later = useLater();
  const strike = useCallback(
    (next: Pose, ms: number) => {
      setPose(next);
      later.after(ms, () => setPose(undefined));
    },
    [later],
  );
  return [pose, strike];
}
