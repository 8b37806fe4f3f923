import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '@/components/AdultButton';
import { Panel, Wrap } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { settings } from '@/kit/stores/settings';
import { grantMinutes, useToday } from '@/services/screen-time/screenTime';
import { allowanceMs, GRANTS } from '@/services/screen-time/usage';

import { useParentStrings } from './strings';

/** Today's use, and the buttons that add to its allowance. With `onGranted` they are the page's main action. */
export function TodayPanel({ onGranted }: { readonly onGranted?: () => void }): ReactElement {
  const t = useParentStrings();
  const day = useToday();
  const limit = settings.use((state) => state.dailyLimitMin);
  const allowedSeconds = allowanceMs(day, limit) / 1000;
  const used = Math.floor(day.usedSeconds / 60);

  function grant(minutes: number): void {
    grantMinutes(minutes);
    onGranted?.();
  }

  return (
    <Panel title={t('today')}>
      <Writing testID="used-today" aria-live="polite">
        {t(limit === null ? 'usedFreely' : 'usedOf', { used, allowed: Math.floor(allowedSeconds / 60) })}
      </Writing>
      {limit !== null && (
        <>
          <View style={styles.meter}>
            <View
              style={[styles.used, { width: `${100 * Math.min(1, day.usedSeconds / allowedSeconds)}%` }]}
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
                onPress={() => grant(minutes)}
              />
            ))}
          </Wrap>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  meter: { height: SPACE.s, borderRadius: SPACE.xs, overflow: 'hidden', backgroundColor: COLORS.lip },
  used: { height: '100%', backgroundColor: FAMILIES.green.deep },
});
