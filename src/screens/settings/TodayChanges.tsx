import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultPressable } from '@/components/AdultPressable';
import { Row, SwitchRow } from '@/components/rows';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { SPACE, TOUCH } from '@/constants/sizes';
import { settings } from '@/kit/stores/settings';
import { setEndedEarly, undoGrant, useTodaysUsage } from '@/services/screen-time/screenTime';
import { leftMs } from '@/services/screen-time/usage';

import { clockTime } from './dates';
import { useSettingsStrings } from './strings';

type ChangeProps = {
  readonly kind: 'grant' | 'end';
  readonly label: string;
  readonly undone?: boolean;
  readonly onUndo: () => void;
};

/** An undone change keeps its row, so that no other Undo slides under the finger. */
function Change({ kind, label, undone = false, onUndo }: ChangeProps): ReactElement {
  const t = useSettingsStrings();
  return (
    <View testID={`change-${kind}`} style={styles.change}>
      <Row icon={kind === 'grant' ? 'time-outline' : 'moon-outline'} label={label}>
        {undone ? (
          <Writing kind="small" quiet>
            {t('undone')}
          </Writing>
        ) : (
          <AdultPressable
            testID={`undo-${kind}`}
            aria-label={`${t('undo')}: ${label}`}
            onPress={onUndo}
            style={styles.undo}
          >
            <Writing>{t('undo')}</Writing>
          </AdultPressable>
        )}
      </Row>
    </View>
  );
}

/** "End play for today", then all that was done to today's allowance, each with its time and an Undo. */
export function TodayChanges(): ReactElement {
  const t = useSettingsStrings();
  const day = useTodaysUsage();
  const limit = settings.use((state) => state.dailyLimitMin);
  const { grants, earlyEnd } = day;
  return (
    <View>
      <SwitchRow
        testID="end-today"
        icon="moon-outline"
        label={t('endToday')}
        detail={t('endTodayDetail')}
        on={earlyEnd !== null && leftMs(day, limit) === 0}
        onChange={setEndedEarly}
      />
      {grants.map(({ at, minutes, undone }, index) => (
        <Change
          key={index}
          kind="grant"
          label={t(at ? 'grantedAt' : 'grantedEarlier', {
            minutes: Math.floor(minutes),
            time: at ? clockTime(at) : '',
          })}
          undone={undone}
          onUndo={() => undoGrant(index)}
        />
      ))}
      {earlyEnd && (
        <Change
          kind="end"
          label={t('endedAt', { time: clockTime(earlyEnd.at) })}
          onUndo={() => setEndedEarly(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    minHeight: TOUCH.adult + SPACE.s + 1,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: COLORS.lip,
  },
  undo: { paddingHorizontal: SPACE.m, borderRadius: SPACE.m, backgroundColor: COLORS.ground },
});
