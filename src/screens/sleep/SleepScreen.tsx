import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { BackCorner } from '@/kit/screen/corners';
import { useShowing } from '@/kit/screen/showing';
import { useIdle } from '@/kit/screen/useIdle';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { director, useAudible } from '@/kit/sound/sound';
import { useDirector, useMusic } from '@/kit/sound/useDirector';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { screenDimness } from '@/services/screen-time/dimness';

import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';
import { Dimmer } from '../times-up/Dimmer';
import { lines } from './lines';
import { SleepScene } from './SleepScene';
import { useSleepStrings } from './strings';
import { useTimeHere } from './useTimeHere';
import { ASLEEP_MS, DIMMING_MS, dimnessAt, dimnessToHandOn, MUSIC_FADE_MS, posesAt } from './windDown';

const BACK_SHOWN_MS = 4000;

/** A touch anywhere shows the back icon for a moment. */
function WayBack({ onBack }: { readonly onBack: () => void }): ReactElement {
  const [shown, setShown] = useState(false);
  const show = (): void => setShown(true);
  const anywhere = useTouchTarget({ onDown: show });
  const button = useButtonRole(useSleepStrings()('showBack'), show);
  useSystemBack(onBack);
  useIdle(BACK_SHOWN_MS, () => setShown(false));
  return (
    <>
      <View ref={anywhere} collapsable={false} style={StyleSheet.absoluteFill} {...button} />
      {shown && (
        <View style={styles.soft}>
          <BackCorner onBack={onBack} />
        </View>
      )}
    </>
  );
}

export function SleepScreen(): ReactElement {
  const go = useGo();
  const { speakNext } = useDirector();
  const showing = useShowing();
  const audible = useAudible();
  const ms = useTimeHere();
  const dimness = dimnessAt(ms);
  const dim = ms >= DIMMING_MS;

  useEffect(() => speakNext(lines.moon, lines.goodNight), [speakNext]);
  useMusic(ms < ASLEEP_MS ? 'lullaby' : null);
  useEffect(() => {
    if (dim && showing && audible) director.fadeOut(MUSIC_FADE_MS);
  }, [dim, showing, audible]);
  useEffect(() => {
    screenDimness.setState(dimnessToHandOn(dimness), true);
    return () => screenDimness.setState(0, true);
  }, [dimness]);

  return (
    <ChildScreen name="sleep" announce={usePlaceName('sleep')} soundSwitch={false} ground={COLORS.night}>
      <SleepScene {...posesAt(ms)} still={dim} />
      <Dimmer dimness={dimness} />
      <WayBack onBack={go.back} />
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  soft: { ...StyleSheet.absoluteFill, opacity: 0.6, pointerEvents: 'box-none' },
});
