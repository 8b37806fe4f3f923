import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '@/components/AdultButton';
import { Panel, Wrap } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { settings } from '@/kit/stores/settings';
import { GRANTS } from '@/services/screen-time/grants';
import { grantMinutes, useTodaysUsage } from '@/services/screen-time/screenTime';
import { allowanceMs, leftMs } from '@/services/screen-time/usage';

import { useParentStrings } from './strings';

type TodayPanelProps = {
  /** Makes the buttons the page's main action. */
  readonly onGranted?: () => void;
  /** Goes below the buttons, so that it never moves them as it grows. */
  readonly children?: ReactNode;
};

/** Today's use, and the buttons that add to its allowance. It has the same rows in every state. */
export function TodayPanel({ onGranted, children }: TodayPanelProps): ReactElement {
  const t = useParentStrings();
  const day = useTodaysUsage();
  const limit = settings.use((state) => state.dailyLimitMin);
  const allowedSeconds = allowanceMs(day, limit) / 1000;
  const unlimited = allowedSeconds === Infinity;
  const usedUp = leftMs(day, limit) === 0;
  const summary = unlimited ? 'usedFreely' : day.earlyEnd && usedUp ? 'usedThenEnded' : 'usedOf';

  function grant(minutes: number): void {
    grantMinutes(minutes);
    onGranted?.();
  }

  return (
    <Panel title={t('today')}>
      <Writing testID="used-today" aria-live="polite">
        {t(summary, { used: Math.floor(day.usedSeconds / 60), allowed: Math.floor(allowedSeconds / 60) })}
      </Writing>
      <View style={styles.meter}>
        <View
          style={[styles.used, { width: `${usedUp ? 100 : (100 * day.usedSeconds) / allowedSeconds}%` }]}
        />
      </View>
      <Writing kind="small" quiet testID="extra-today">
        {t('extra', { minutes: Math.floor(day.extraMinutes) })}
      </Writing>
      <Wrap>
        {GRANTS.map((minutes) => (
          <AdultButton
            key={minutes}
            testID={`grant-${minutes}`}
            label={t('grant', { minutes })}
            main={onGranted !== undefined}
            disabled={unlimited}
            onPress={() => grant(minutes)}
          />
        ))}
      </Wrap>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  meter: { height: SPACE.s, borderRadius: SPACE.xs, overflow: 'hidden', backgroundColor: COLORS.lip },
  used: { height: '100%', backgroundColor: FAMILIES.green.deep },
});
