import { type ReactElement, useEffect, useState } from 'react';

import { COLORS } from '@/constants/colors';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useShowing } from '@/kit/screen/showing';
import { content } from '@/services/content/content';
import { usePlayable, useReadyItems } from '@/services/content/ready';

import { type RouteProps, useGo } from '../routes';
import { Player } from './Player';

export function VideoScreen({ route }: RouteProps<'Video'>): ReactElement {
  const go = useGo();
  const showing = useShowing();
  const listed = useReadyItems('video').find(({ id }) => id === route.params.id);
  // The version that was opened plays to its end, even when a newer one arrives.
  const [film] = useState(listed);
  const [ended, setEnded] = useState(false);
  const playable = usePlayable(film);
  const over = ended || !listed;

  useEffect(() => {
    if (over && showing) go.back();
  }, [over, showing, go]);

  return (
    <ChildScreen name="video" ground={COLORS.night} onBack={go.back}>
      {film && playable && (
        <Player
          key={playable.main}
          uri={playable.main}
          onEnd={() => setEnded(true)}
          onFault={() => {
            content.reportUnplayable(film.localPath);
            setEnded(true);
          }}
        />
      )}
    </ChildScreen>
  );
}
