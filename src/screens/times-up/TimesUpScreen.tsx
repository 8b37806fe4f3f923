import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useOnShow } from '@/kit/screen/showing';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { isTimeUp, recordTimeUpShown, useToday } from '@/services/screen-time/screenTime';
import { dateOf } from '@/services/screen-time/usage';

import { GrownUpCorner } from '../parent-gate/GrownUpCorner';
import { type RouteProps, useGo } from '../routes';
import { Dimmer } from './Dimmer';
import { lines } from './lines';
import { NightScene } from './NightScene';
import { useTimesUpStrings } from './strings';

/** Lies over whatever was being played, which is there again once a parent gives more time. */
export function TimesUpScreen({ route }: RouteProps<'TimesUp'>): ReactElement {
  const go = useGo();
  const [endedOn] = useState(() => dateOf(Date.now()));
  useEffect(recordTimeUpShown, []);
  useSystemBack(() => undefined);

  // Back from Settings with a higher limit, play goes on. A new day waits for a touch, and wakes nobody.
  useOnShow(() => {
    if (!isTimeUp() && endedOn === dateOf(Date.now())) go.back();
  });

  function wake(): void {
    if (!isTimeUp()) go.home();
  }
  const anywhere = useTouchTarget({ onDown: wake });
  const wakeButton = useButtonRole(useTimesUpStrings()('wake'), wake);
  const isNewDay = useToday().date !== endedOn;

  return (
    <ChildScreen name="times-up" announce={lines.enough} soundSwitch={false} ground={COLORS.night}>
      <View ref={anywhere} collapsable={false} style={StyleSheet.absoluteFill} {...(isNewDay && wakeButton)}>
        <NightScene />
      </View>
      <GrownUpCorner onHeld={() => go.open('Gate', { target: 'Grant' })} />
      <Dimmer dimness={route.params.dimness} />
    </ChildScreen>
  );
}
