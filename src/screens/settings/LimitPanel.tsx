import type { ReactElement } from 'react';

import { type Choice, Choices } from '@/components/Choices';
import { Notice, Panel } from '@/components/Panel';
import { DAILY_LIMITS, settings } from '@/kit/stores/settings';
import { useTodaysUsage } from '@/services/screen-time/screenTime';
import { leftMs } from '@/services/screen-time/usage';

import { useSettingsStrings } from './strings';

export function LimitPanel(): ReactElement {
  const t = useSettingsStrings();
  const day = useTodaysUsage();
  const chosen = settings.use((state) => state.dailyLimitMin);
  const choices = [...DAILY_LIMITS, null].map((minutes): Choice<typeof chosen> => {
    if (minutes === null) return { value: null, label: t('noLimit'), testID: 'limit-none' };
    const usedUp = leftMs({ ...day, earlyEnd: null }, minutes) === 0;
    return {
      value: minutes,
      label: String(minutes),
      testID: `limit-${minutes}`,
      icon: usedUp ? 'moon' : undefined,
      spoken: t(usedUp ? 'minutesUsedUp' : 'minutes', { minutes }),
    };
  });

  return (
    <Panel title={t('limit')}>
      <Choices
        label={t('limit')}
        choices={choices}
        chosen={chosen}
        onChoose={(dailyLimitMin) => settings.save({ dailyLimitMin })}
      />
      {/* Nothing on this page changes the time used, so the notice never comes or goes under a finger. */}
      {day.usedSeconds >= 60 * DAILY_LIMITS[0] && (
        <Notice icon="moon" testID="limit-warning">
          {t('usedUp')}
        </Notice>
      )}
    </Panel>
  );
}
