import type { ReactElement } from 'react';

import { Choices } from '@/components/Choices';
import { Notice, Panel } from '@/components/Panel';
import { DAILY_LIMITS, settings } from '@/kit/stores/settings';
import { useToday } from '@/services/screen-time/screenTime';
import { leftMs } from '@/services/screen-time/usage';

import { useSettingsStrings } from './strings';

export function LimitPanel(): ReactElement {
  const t = useSettingsStrings();
  const day = useToday();
  const chosen = settings.use((state) => state.dailyLimitMin);
  const choices = [...DAILY_LIMITS, null].map((minutes) => ({
    value: minutes,
    label: minutes === null ? t('noLimit') : t('minutes', { minutes }),
    testID: `limit-${minutes ?? 'none'}`,
    caution: leftMs(day, minutes) === 0 ? { icon: 'moon' as const, words: t('endsPlay') } : undefined,
  }));

  return (
    <Panel title={t('limit')}>
      <Choices
        label={t('limit')}
        choices={choices}
        chosen={chosen}
        onChoose={(dailyLimitMin) => settings.save({ dailyLimitMin })}
      />
      {choices.some(({ caution }) => caution) && (
        <Notice icon="moon" testID="limit-warning">
          {t(leftMs(day, chosen) === 0 ? 'willEnd' : 'wouldEnd')}
        </Notice>
      )}
    </Panel>
  );
}
