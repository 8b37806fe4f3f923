import dayjs from 'dayjs';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '@/components/AdultButton';
import { Notice, Panel, Wrap } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { settings, useCurrentLanguage } from '@/kit/stores/settings';
import { content } from '@/services/content/content';
import type { LibraryState } from '@/services/content/library';

import { ParentPage } from '../parent/ParentPage';
import { ItemRow } from './ItemRow';
import { sizeText } from './sizeText';
import { useDownloadsStrings } from './strings';

const FIRST_ROWS = 40;
const LOW_STORAGE_BYTES = 200_000_000;

function troubleOf({
  phase,
  online,
  check,
}: LibraryState): 'noHost' | 'unusable' | 'offline' | 'unreachable' | 'unreadable' | null {
  if (!content.hasHost) return 'noHost';
  if (phase === 'unusable') return 'unusable';
  if (!online) return 'offline';
  return check === 'unreachable' || check === 'unreadable' ? check : null;
}

/** Measured again whenever the downloads' total changes. */
function useLowStorage(usedBytes: number): boolean {
  const [low, setLow] = useState(false);
  useEffect(() => {
    content.freeBytes().then(
      (free) => setLow(free < LOW_STORAGE_BYTES),
      () => setLow(false),
    );
  }, [usedBytes]);
  return low && usedBytes > 0;
}

export function DownloadsScreen(): ReactElement {
  const t = useDownloadsStrings();
  const language = useCurrentLanguage();
  const lastCheck = settings.use((state) => state.lastCatalogCheck);
  const status = content.useStatus();
  const items = content.useItems().filter((item) => item.listed || item.copy);
  const [rows, setRows] = useState(FIRST_ROWS);
  useEffect(() => void content.start(), []);

  const usedBytes = items.reduce((sum, { copy }) => sum + (copy?.bytes ?? 0), 0);
  const failed = items.filter((item) => item.status === 'failed');
  const lowStorage = useLowStorage(usedBytes) || failed.some(({ failure }) => failure === 'storage');
  const trouble = troubleOf(status);
  const checking = status.check === 'checking';

  return (
    <ParentPage name="downloads" title={t('title')}>
      <Panel>
        <Wrap>
          <View style={styles.summary}>
            <Writing kind="heading" testID="storage-used">
              {t('used', { size: sizeText(usedBytes, language) })}
            </Writing>
            <Writing kind="small" quiet aria-live="polite">
              {lastCheck
                ? t('lastCheck', { when: dayjs(lastCheck).format('YYYY-MM-DD HH:mm') })
                : t('neverChecked')}
            </Writing>
          </View>
          <AdultButton
            main
            testID="check-content"
            label={t(checking ? 'checking' : 'check')}
            disabled={checking || !content.hasHost}
            onPress={() => void content.check()}
          />
        </Wrap>
        {trouble && (
          <Notice icon="cloud-offline-outline" testID={`notice-${trouble}`}>
            {t(trouble)}
          </Notice>
        )}
        {lowStorage && (
          <Notice icon="warning" testID="notice-lowStorage">
            {t('lowStorage')}
          </Notice>
        )}
        {failed.length > 1 && (
          <AdultButton
            testID="retry-all"
            label={t('retryAll', { items: failed.length })}
            onPress={() => content.request(failed.map(({ id }) => id))}
          />
        )}
      </Panel>
      {(items.length > 0 || (content.hasHost && status.phase === 'open')) && (
        <Panel>
          {items.length === 0 && <Writing quiet>{t('nothing')}</Writing>}
          {items.slice(0, rows).map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
          {items.length > rows && (
            <AdultButton
              testID="show-more"
              label={t('more', { items: items.length - rows })}
              onPress={() => setRows(rows * 2)}
            />
          )}
        </Panel>
      )}
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 20, flexShrink: 1, flexBasis: 240, justifyContent: 'center' },
});
