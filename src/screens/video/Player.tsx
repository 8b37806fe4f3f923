import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { StyleSheet, View } from 'react-native';

import { IconControl } from '@/kit/screen/IconControl';
import { useShowing } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import type { Stage } from '@/kit/screen/stageLayout';
import { useSounding } from '@/kit/sound/director';
import { useForeground } from '@/kit/stores/foreground';
import { useSoundOn } from '@/kit/stores/settings';
import { touches } from '@/kit/touch/touches';
import { type Box, boxAround } from '@/utils/geometry';

import { useVideoStrings } from './strings';

type PlayerProps = { readonly uri: string; readonly onEnd: () => void; readonly onFault: () => void };

/** At the side, where it hides least of the film; below it on an upright screen. */
function controlBox({ safe, rightCorner, portrait }: Stage): Box {
  const side = rightCorner.width * 1.4;
  const centre = portrait
    ? { x: safe.x + safe.width / 2, y: safe.y + safe.height - side * 0.8 }
    : { x: safe.x + safe.width - side / 2, y: safe.y + safe.height * 0.55 };
  return boxAround(centre, side);
}

function setSound(player: VideoPlayer, on: boolean, volume: number): void {
  player.muted = !on;
  player.volume = volume;
}

/** It starts by itself once. After the background or Time's Up, it waits for the child. */
export function Player({ uri, onEnd, onFault }: PlayerProps): ReactElement {
  const t = useVideoStrings();
  const soundOn = useSoundOn();
  const volume = useSounding((sounding) => sounding.volume);
  const mayPlay = [useShowing(), useForeground(), volume > 0].every(Boolean);
  const player = useVideoPlayer(uri, (created) => (created.allowsExternalPlayback = false));
  const playing = useEvent(player, 'playingChange')?.isPlaying ?? false;
  // A small file may be ready, or have failed, before anything listens.
  const status = useEvent(player, 'statusChange')?.status ?? player.status;
  const started = useRef(false);
  useEventListener(player, 'playToEnd', onEnd);

  useEffect(() => setSound(player, soundOn, volume), [player, soundOn, volume]);

  useEffect(() => {
    if (!mayPlay) player.pause();
  }, [player, mayPlay, playing]);

  const follow = useLatestCallback((now: VideoPlayer['status']) => {
    if (now === 'error') onFault();
    // Not sooner: a browser throws when it is paused or closed while a start is pending.
    if (now !== 'readyToPlay' || started.current) return;
    started.current = true;
    if (mayPlay) player.play();
  });
  useEffect(
    () => follow(status === 'idle' || status === 'loading' ? player.status : status),
    [follow, player, status],
  );

  function toggle(): void {
    // The second half of a double tap would undo the first.
    touches.settle();
    if (playing) player.pause();
    else if (started.current) player.play();
  }

  return (
    <>
      <View aria-hidden style={styles.untouchable}>
        <VideoView
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          fullscreenOptions={{ enable: false }}
          // A surface view would ignore the fades between screens.
          surfaceType="textureView"
          contentFit="contain"
          playsInline
          style={styles.film}
        />
      </View>
      <IconControl
        box={controlBox(useStage())}
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'pause' : 'play')}
        testID="play-pause"
        onTap={toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  untouchable: { flex: 1, pointerEvents: 'none' },
  film: { width: '100%', height: '100%' },
});
