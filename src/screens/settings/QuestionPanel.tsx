import type { ReactElement } from 'react';

import { Panel } from '@/components/Panel';
import { SwitchRow } from '@/components/rows';
import { Writing } from '@/components/Writing';
import { settings, useCurrentLanguage } from '@/kit/stores/settings';
import { useLastLockedAt } from '@/services/gate/memory';
import { useDate } from '@/services/screen-time/screenTime';
import { dateOf } from '@/utils/date';

import { clockTime, dayAndMonth } from './dates';
import { useSettingsStrings } from './strings';

function useLastLockText(): string {
  const t = useSettingsStrings();
  const language = useCurrentLanguage();
  const today = useDate();
  const at = useLastLockedAt();
  if (at === null) return t('neverLocked');
  const when = { time: clockTime(at), date: dayAndMonth(at, language) };
  return t(dateOf(Date.parse(at)) === today ? 'lockedToday' : 'lockedOn', when);
}

export function QuestionPanel(): ReactElement {
  const t = useSettingsStrings();
  return (
    <Panel title={t('question')}>
      <SwitchRow
        testID="always-type"
        icon="keypad-outline"
        label={t('alwaysType')}
        detail={t('alwaysTypeDetail')}
        on={settings.use((state) => state.alwaysType)}
        onChange={(alwaysType) => settings.save({ alwaysType })}
      />
      <Writing kind="small" quiet testID="last-locked">
        {useLastLockText()}
      </Writing>
    </Panel>
  );
}
