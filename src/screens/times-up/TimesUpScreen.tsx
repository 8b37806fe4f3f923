import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useOnShow } from '@/kit/screen/showing';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { useDirector } from '@/kit/sound/useDirector';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { isTimeUp, recordTimeUpShown, useDate } from '@/services/screen-time/screenTime';
import { dateOf } from '@/utils/date';

import { GrownUpCorner } from '../parent-gate/GrownUpCorner';
import { type RouteProps, useGo } from '../routes';
import { AfterSleep } from './AfterSleep';
import { lines } from './lines';
import { NightScene } from './NightScene';
import { useTimesUpStrings } from './strings';

/** Lies over whatever was being played, which is there again once a parent gives more time. */
export function TimesUpScreen({ route: { params: end } }: RouteProps<'TimesUp'>): ReactElement {
  const go = useGo();
  const { speak } = useDirector();
  const [endedOn] = useState(() => end?.date ?? dateOf(Date.now()));
  const isNewDay = useDate() !== endedOn;
  useSystemBack(() => undefined);

  useEffect(() => {
    // Midnight came during the fade, and the new day's time is not up.
    if (endedOn !== dateOf(Date.now())) return;
    recordTimeUpShown();
    if (!end) speak(lines.enough);
    else if (!end.sleepSince) speak(lines.enough, lines.goodbye);
  }, [end, endedOn, speak]);

  // Back from Settings with time to play, play goes on. A new day waits for a touch, and wakes nobody.
  useOnShow(() => {
    if (!isTimeUp() && endedOn === dateOf(Date.now())) go.back();
  });

  function wake(): void {
    if (!isTimeUp()) go.home();
  }
  const anywhere = useTouchTarget({ onDown: wake });
  const wakeButton = useButtonRole(useTimesUpStrings()('wake'), wake);
  const corner = (
    <GrownUpCorner
      inTheDark={!!end?.sleepSince}
      onHeld={() => go.open('Gate', { target: isTimeUp() ? 'Grant' : 'Settings' })}
    />
  );

  return (
    <ChildScreen name="times-up" soundSwitch={false} ground={COLORS.night}>
      <View ref={anywhere} collapsable={false} style={StyleSheet.absoluteFill} {...(isNewDay && wakeButton)}>
        {!end?.sleepSince && <NightScene />}
      </View>
      {end?.sleepSince ? <AfterSleep since={end.sleepSince} corner={corner} /> : corner}
    </ChildScreen>
  );
}
