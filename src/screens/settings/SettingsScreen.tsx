import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '@/components/Choices';
import { Panel } from '@/components/Panel';
import { PageRow, SwitchRow } from '@/components/rows';
import { LANGUAGES } from '@/constants/languages';
import { SPACE } from '@/constants/sizes';
import { settings, useCurrentLanguage, useSoundOn } from '@/kit/stores/settings';

import { ParentPage } from '../parent/ParentPage';
import { TodayPanel } from '../parent/TodayPanel';
import { useGo } from '../routes';
import { LimitPanel } from './LimitPanel';
import { OfflineStatus } from './OfflineStatus';
import { QuestionPanel } from './QuestionPanel';
import { useSettingsStrings } from './strings';
import { TodayChanges } from './TodayChanges';
import { WeekPanel } from './WeekPanel';

/** Each in its own words, so that a parent can find theirs from the other. */
const LANGUAGE_NAMES = { tr: 'Türkçe', en: 'English' } as const;

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
  testID: `language-${value}`,
}));

export function SettingsScreen(): ReactElement {
  const go = useGo();
  const t = useSettingsStrings();
  const wifiOnly = settings.use((state) => state.wifiOnlyVideos);
  useEffect(() => settings.save({ settingsOpened: true }), []);
  return (
    <ParentPage name="settings" title={t('title')} wide>
      <View style={styles.columns}>
        <View style={[styles.column, styles.wider]}>
          <LimitPanel />
          <TodayPanel>
            <TodayChanges />
          </TodayPanel>
          <WeekPanel />
        </View>
        <View style={styles.column}>
          <Panel title={t('language')}>
            <Choices
              label={t('language')}
              choices={LANGUAGE_CHOICES}
              chosen={useCurrentLanguage()}
              onChoose={(language) => settings.save({ language })}
            />
          </Panel>
          <Panel>
            <SwitchRow
              testID="master-sound"
              icon="volume-high-outline"
              label={t('sound')}
              detail={t('soundDetail')}
              on={useSoundOn()}
              onChange={(soundOn) => settings.save({ soundOn })}
            />
            <SwitchRow
              testID="wifi-only"
              icon="wifi"
              label={t('wifiOnly')}
              detail={t('wifiOnlyDetail')}
              on={wifiOnly}
              onChange={(wifiOnlyVideos) => settings.save({ wifiOnlyVideos })}
            />
            <PageRow
              testID="open-downloads"
              icon="download-outline"
              label={t('downloads')}
              onPress={() => go.open('Downloads')}
            />
            <PageRow
              testID="open-about"
              icon="information-circle-outline"
              label={t('about')}
              onPress={() => go.open('About')}
            />
            <OfflineStatus />
          </Panel>
          <QuestionPanel />
        </View>
      </View>
    </ParentPage>
  );
}

const GAP = SPACE.s + SPACE.xs;

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: GAP },
  wider: { flexBasis: 330 },
});
