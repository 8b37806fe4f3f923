import type { ReactElement } from 'react';

import { Panel } from '@/components/Panel';
import { PageRow } from '@/components/rows';

import { ParentPage } from '../parent/ParentPage';
import { TodayPanel } from '../parent/TodayPanel';
import { useGo } from '../routes';
import { useGrantStrings } from './strings';

export function GrantScreen(): ReactElement {
  const go = useGo();
  const t = useGrantStrings();
  return (
    <ParentPage name="grant" title={t('title')}>
      <TodayPanel onGranted={() => go.close(['Grant', 'TimesUp'])} />
      <Panel>
        <PageRow
          testID="open-settings"
          icon="settings-outline"
          label={t('settings')}
          onPress={() => go.replace('Settings')}
        />
      </Panel>
    </ParentPage>
  );
}
