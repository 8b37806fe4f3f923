import dayjs from 'dayjs';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultButton } from '@/components/AdultButton';
import { Notice, Panel, Wrap } from '@/components/Panel';
import { Writing } from '@/components/Writing';
import { settings, useCurrentLanguage } from '@/kit/stores/settings';
import { content } from '@/services/content/content';
import { type ContentItem, isPending } from '@/services/content/item';
import type { LibraryState } from '@/services/content/library';

import { ParentPage } from '../parent/ParentPage';
import { DeleteQuestion } from './DeleteQuestion';
import { ItemRow } from './ItemRow';
import { sizeText } from './sizeText';
import { useDownloadsStrings } from './strings';

const FIRST_ROWS = 40;
const LOW_STORAGE_BYTES = 200_000_000;

type Trouble = 'noHost' | 'unusable' | 'offline' | 'unreachable' | 'unreadable' | 'hostDown';

function troubleOf({ phase, online, check }: LibraryState, hostDown: boolean): Trouble | null {
  if (!content.hasHost) return 'noHost';
  if (phase === 'unusable') return 'unusable';
  if (!online) return 'offline';
  if (check === 'unreachable' || check === 'unreadable') return check;
  return hostDown ? 'hostDown' : null;
}

function idsOf(items: readonly ContentItem[]): string[] {
  return items.map(({ id }) => id);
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
  const { unreadableEntries } = content.useCatalogNotes();
  const hostDown = content.useHostDown();
  const progress = content.useProgress();
  const [asking, setAsking] = useState<ContentItem | 'all' | null>(null);
  useEffect(() => void content.start(), []);

  const usedBytes = items.reduce((sum, { copy }) => sum + (copy?.bytes ?? 0), 0);
  const failed = items.filter((item) => item.status === 'failed');
  const deleted = items.filter((item) => item.status === 'available');
  const deletable = items.filter((item) => item.status !== 'available');
  const unlisted = deletable.filter((item) => !item.listed).length;
  const lowStorage = useLowStorage(usedBytes) || failed.some(({ failure }) => failure === 'storage');
  const trouble = troubleOf(status, hostDown && items.some(isPending));
  const checking = status.check === 'checking';

  return (
    <ParentPage name="downloads" title={t('title')} activity={`${usedBytes} ${progress}`}>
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
        {unreadableEntries > 0 && (
          <Notice icon="alert-circle-outline" testID="notice-unreadableEntries">
            {t('unreadableEntries', { items: unreadableEntries })}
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
            onPress={() => content.request(idsOf(failed))}
          />
        )}
        {asking === 'all' ? (
          <DeleteQuestion
            question={t(unlisted > 0 ? 'askAllFinal' : 'askAll', { items: unlisted })}
            onDelete={() => void content.remove(idsOf(deletable))}
            onClose={() => setAsking(null)}
          />
        ) : (
          (deleted.length > 1 || deletable.length > 0) && (
            <Wrap>
              {deleted.length > 1 && (
                <AdultButton
                  testID="restore-all"
                  label={t('restoreAll', { items: deleted.length })}
                  onPress={() => content.request(idsOf(deleted))}
                />
              )}
              {deletable.length > 0 && (
                <AdultButton testID="delete-all" label={t('deleteAll')} onPress={() => setAsking('all')} />
              )}
            </Wrap>
          )
        )}
      </Panel>
      {(items.length > 0 || (content.hasHost && status.phase === 'open')) && (
        <Panel>
          {items.length === 0 && <Writing quiet>{t('nothing')}</Writing>}
          {items.slice(0, rows).map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              asking={asking !== 'all' && asking?.id === item.id}
              onAsk={setAsking}
            />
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
