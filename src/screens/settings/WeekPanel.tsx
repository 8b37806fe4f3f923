import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { useCurrentLanguage } from '@/kit/stores/settings';
import { useWeek } from '@/services/screen-time/screenTime';

import { weekday } from './dates';
import { useSettingsStrings } from './strings';

const BAR = { shortest: 3, tallest: 64 } as const;
/** A week of short visits is not stretched to look like a full one. */
const LEAST_SCALE_MINUTES = 30;
/** Seven columns must fit side by side. */
const LARGEST_TEXT = 1.2;

export function WeekPanel(): ReactElement {
  const t = useSettingsStrings();
  const language = useCurrentLanguage();
  const days = useWeek().map(({ date, usedSeconds }) => ({ date, minutes: Math.floor(usedSeconds / 60) }));
  const scale = Math.max(LEAST_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  const spoken = days.map(
    ({ date, minutes }) => `${weekday(date, language, 'long')}: ${t('minutes', { minutes })}`,
  );

  return (
    <Panel title={t('week')}>
      <View testID="week" accessible role="img" aria-label={spoken.join(', ')} style={styles.chart}>
        {days.map(({ date, minutes }, index) => {
          const today = index === days.length - 1;
          const height = Math.max(BAR.shortest, (BAR.tallest * minutes) / scale);
          return (
            <View key={date} style={styles.day}>
              <Writing kind="small" quiet={!today} maxFontSizeMultiplier={LARGEST_TEXT}>
                {minutes}
              </Writing>
              <View style={[styles.bar, today && styles.today, { height }]} />
              <Writing kind="small" quiet={!today} maxFontSizeMultiplier={LARGEST_TEXT}>
                {weekday(date, language, 'short')}
              </Writing>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: SPACE.xs / 2 },
  bar: { width: '60%', maxWidth: SPACE.xl, borderRadius: SPACE.xs, backgroundColor: FAMILIES.blue.base },
  today: { backgroundColor: FAMILIES.green.deep },
});
