import type { ReactElement } from 'react';

import { type Choice, Choices } from '@/components/Choices';
import { Notice, Panel } from '@/components/Panel';
import { DAILY_LIMITS, settings } from '@/kit/stores/settings';
import { useToday } from '@/services/screen-time/screenTime';
import { leftMs } from '@/services/screen-time/usage';

import { useSettingsStrings } from './strings';

export function LimitPanel(): ReactElement {
  const t = useSettingsStrings();
  const day = useToday();
  const chosen = settings.use((state) => state.dailyLimitMin);
  const choices = [...DAILY_LIMITS, null].map((minutes): Choice<typeof chosen> => {
    if (minutes === null)
      return { value: null, label: t('none'), spoken: t('noLimit'), testID: 'limit-none' };
    const usedUp = leftMs(day, minutes) === 0;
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
      {choices.some(({ icon }) => icon) && (
        <Notice icon="moon" testID="limit-warning">
          {t(leftMs(day, chosen) === 0 ? 'willEnd' : 'wouldEnd')}
        </Notice>
      )}
    </Panel>
  );
}
