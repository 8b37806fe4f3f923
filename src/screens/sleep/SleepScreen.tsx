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
import { touches } from '@/kit/touch/touches';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { sleepSince } from '@/services/screen-time/dayEnd';
import { momentNow } from '@/utils/moment';

import { usePlaceName } from '../garden/usePlaceName';
import { useGo } from '../routes';
import { DimmingSky } from './DimmingSky';
import { lines } from './lines';
import { useSleepStrings } from './strings';
import { useTimeSince } from './useTimeSince';
import { ASLEEP_MS, DIMMING_MS, MUSIC_FADE_MS, posesAt } from './windDown';

const BACK_SHOWN_MS = 4000;

/** A touch anywhere shows the back icon for a moment. */
function WayBack({ onBack }: { readonly onBack: () => void }): ReactElement {
  const [shown, setShown] = useState(false);
  function show(): void {
    // The rest of a double tap must not press the icon that appears under it.
    if (!shown) touches.settle();
    setShown(true);
  }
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
  const [since] = useState(momentNow);
  const ms = useTimeSince(since);
  const dim = ms >= DIMMING_MS;

  useEffect(() => speakNext(lines.moon, lines.goodNight), [speakNext]);
  useMusic(ms < ASLEEP_MS ? 'lullaby' : null);
  useEffect(() => {
    if (dim && showing && audible) director.fadeOut(MUSIC_FADE_MS);
  }, [dim, showing, audible]);
  useEffect(() => {
    sleepSince.setState(since, true);
    return () => sleepSince.setState(null, true);
  }, [since]);

  return (
    <ChildScreen name="sleep" announce={usePlaceName('sleep')} soundSwitch={false} ground={COLORS.night}>
      <DimmingSky ms={ms} {...posesAt(ms)} />
      <WayBack onBack={go.back} />
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  soft: { ...StyleSheet.absoluteFill, opacity: 0.6, pointerEvents: 'box-none' },
});
